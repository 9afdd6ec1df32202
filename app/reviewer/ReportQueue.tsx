import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { EmptyTrayIllustration } from "@/components/illustrations/EmptyTrayIllustration";
import { QueryList } from "@/components/QueryList";
import { Screen } from "@/components/Screen";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { buildOpenReportsQuery } from "@/services/queries/reviewQueries";

import { QueueHeader } from "./QueueHeader";
import { ReportCard } from "./ReportCard";

export function ReportQueue(): ReactElement {
  const reports = usePagedQuery(buildOpenReportsQuery());

  return (
    <Screen header={<QueueHeader title="Reports" queue={reports} />} isScrollable={false}>
      <QueryList
        query={reports}
        renderItem={(report) => <ReportCard report={report} />}
        getItemKey={({ id }) => id}
        emptyState={
          <EmptyState
            illustration={<EmptyTrayIllustration />}
            title="No open reports"
            message="When a member reports someone, it appears here, oldest first."
          />
        }
      />
    </Screen>
  );
}
