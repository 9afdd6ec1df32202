import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { IconTile } from "@/components/IconTile";
import { MediaCard } from "@/components/MediaCard";
import { Row } from "@/components/Row";
import type { Report } from "@/domain/models/safety";
import { REPORT_REASON_LABELS } from "@/domain/optionLabels";

import { formatReportTarget } from "./formatReportTarget";
import { WaitingBadge } from "./WaitingBadge";

interface ReportCardProps {
  report: Report;
}

export function ReportCard({ report }: ReportCardProps): ReactElement {
  const navigation = useNavigation();

  return (
    <MediaCard
      media={<IconTile icon={report.targetUserId === null ? "sparkles-outline" : "flag-outline"} color="danger" />}
      overline={REPORT_REASON_LABELS[report.reason]}
      title={formatReportTarget(report)}
      caption={report.details === "" ? "No details given" : report.details}
      onPress={() => navigation.navigate("ReviewReport", { reportId: report.id })}
    >
      <Row>
        <WaitingBadge queuedAt={report.createdAt} />
      </Row>
    </MediaCard>
  );
}
