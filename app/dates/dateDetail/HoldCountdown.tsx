import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Column } from "@/components/Column";
import { ProgressBar } from "@/components/ProgressBar";
import { Row } from "@/components/Row";
import { HOLD_TIMEOUT_MS } from "@/domain/dateRules";
import { formatCountdown, formatTime } from "@/domain/formatTime";

import { PushPermissionPrompt } from "../../notifications/PushPermissionPrompt";
import { formatRemainingTime } from "../formatDateText";
import type { DateView } from "./DateView";

export function HoldCountdown({ plannedDate: { venue, holdExpiresAt }, nowMs }: DateView): ReactElement {
  // The phone's clock can be behind the server's.
  const remainingMs = Math.min(holdExpiresAt - nowMs, HOLD_TIMEOUT_MS);

  return (
    <Card variant="highlighted">
      <Row gap="md">
        <Column isFlexible>
          <AppText variant="bodyStrong">Waiting for the venue</AppText>
          <AppText variant="caption" color="textMuted">
            They’ll answer by {formatTime(holdExpiresAt, venue.timeZone)}
          </AppText>
        </Column>
        <Column accessible role="timer" aria-label={`${formatRemainingTime(remainingMs)} left`}>
          <AppText variant="heading" color="primary">
            {formatCountdown(remainingMs)}
          </AppText>
          <AppText variant="badge" color="textMuted" align="center">
            left
          </AppText>
        </Column>
      </Row>
      <ProgressBar fraction={remainingMs / HOLD_TIMEOUT_MS} />
      <PushPermissionPrompt label="Alert me then" />
    </Card>
  );
}
