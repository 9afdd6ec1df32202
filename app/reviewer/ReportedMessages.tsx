import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Column } from "@/components/Column";
import { MessageBubble } from "@/components/MessageBubble";
import { Section } from "@/components/Section";
import { formatDateTime } from "@/domain/formatTime";
import type { Report } from "@/domain/models/safety";

import { formatReportTarget } from "./formatReportTarget";

const BUBBLE_VARIANTS = { reporter: "outgoing", target: "incoming", companion: "companion" } as const;

interface ReportedMessagesProps {
  report: Report;
}

export function ReportedMessages({ report }: ReportedMessagesProps): ReactElement | null {
  if (report.evidence.messages.length === 0) {
    return null;
  }
  return (
    <Section title="Messages when reported">
      <Card>
        {report.evidence.messages.map(({ author, body, sentAt }, index) => (
          <Column key={index} gap="xs">
            <AppText variant="badge" color="textMuted" align={author === "reporter" ? "right" : "left"}>
              {author === "reporter" ? "Reporter" : formatReportTarget(report)} · {formatDateTime(sentAt)}
            </AppText>
            <MessageBubble text={body} variant={BUBBLE_VARIANTS[author]} />
          </Column>
        ))}
      </Card>
    </Section>
  );
}
