import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Column } from "@/components/Column";
import { Row } from "@/components/Row";
import { formatDateTime } from "@/domain/formatTime";
import type { Report } from "@/domain/models/safety";
import { REPORT_REASON_LABELS } from "@/domain/optionLabels";

import { formatReportTarget } from "./formatReportTarget";
import { getTargetAccountId } from "./getTargetAccountId";
import { ReportedHistory } from "./ReportedHistory";
import { ReportedMessages } from "./ReportedMessages";
import { ReportedProfile } from "./ReportedProfile";
import { WaitingBadge } from "./WaitingBadge";

const OUTCOME_LABELS = { actioned: "Ended in a suspension", dismissed: "Dismissed" };

interface ReportDetailsProps {
  report: Report;
}

export function ReportDetails({ report }: ReportDetailsProps): ReactElement {
  const targetUserId = getTargetAccountId(report);

  return (
    <>
      <Row>
        {report.status === "open" ? (
          <WaitingBadge queuedAt={report.createdAt} />
        ) : (
          <Badge icon="checkmark" label={OUTCOME_LABELS[report.status]} />
        )}
      </Row>
      <Card variant="inverse">
        <Column gap="xs">
          <AppText variant="overline" color="dangerInverse">
            {REPORT_REASON_LABELS[report.reason]}
          </AppText>
          <AppText variant="title" color="textInverse" role="heading">
            {formatReportTarget(report)}
          </AppText>
          <AppText variant="caption" color="textInverseMuted">
            Reported {formatDateTime(report.createdAt)}
          </AppText>
        </Column>
        <AppText color="textInverse">
          {report.details === "" ? "The reporter gave no details." : `“${report.details}”`}
        </AppText>
      </Card>
      <ReportedMessages report={report} />
      <ReportedProfile report={report} />
      {targetUserId !== null && <ReportedHistory report={report} targetUserId={targetUserId} />}
    </>
  );
}
