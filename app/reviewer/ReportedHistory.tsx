import type { ReactElement } from "react";

import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { formatDateWithYear } from "@/domain/formatTime";
import type { LateCancellation } from "@/domain/models/profile";
import type { Report } from "@/domain/models/safety";
import { getQueryData } from "@/hooks/getQueryData";
import { useQuery } from "@/hooks/useQuery";
import { buildUserReportsQuery } from "@/services/queries/reviewQueries";

import { useSuspension } from "./useSuspension";

interface ReportedHistoryProps {
  report: Report;
  targetUserId: string;
}

function formatReports(reports: Report[]): string {
  const dismissedCount = reports.filter(({ status }) => status === "dismissed").length;
  return reports.length === 0 ? "None" : `${reports.length} in all, ${dismissedCount} dismissed`;
}

function formatLateCancellations(cancellations: LateCancellation[]): string {
  const blockCount = cancellations.filter(({ isBlock }) => isBlock).length;
  return cancellations.length === 0 ? "None" : `${cancellations.length} in all, ${blockCount} by blocking someone`;
}

export function ReportedHistory({ report, targetUserId }: ReportedHistoryProps): ReactElement {
  const reports = getQueryData(useQuery(buildUserReportsQuery(targetUserId), { isPersisted: false }));
  const suspension = useSuspension(targetUserId);
  const otherReports = reports?.filter(({ id }) => id !== report.id);

  return (
    <Section title="Their record">
      <ListGroup>
        {suspension !== null && (
          <ListRow
            icon="lock-closed-outline"
            title="Suspended"
            subtitle={`Since ${formatDateWithYear(suspension.suspendedAt)}`}
            isDestructive
          />
        )}
        {otherReports && <ListRow icon="flag-outline" title="Other reports" subtitle={formatReports(otherReports)} />}
        <ListRow
          icon="time-outline"
          title="Late cancellations"
          subtitle={formatLateCancellations(report.evidence.lateCancellations)}
        />
      </ListGroup>
    </Section>
  );
}
