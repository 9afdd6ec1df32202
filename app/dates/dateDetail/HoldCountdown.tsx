import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Column } from "@/components/Column";
import { Row } from "@/components/Row";
import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";
import { HOLD_TIMEOUT_MS } from "@/domain/dateRules";
import { formatCountdown, formatTime } from "@/domain/formatTime";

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
        <AppText variant="heading" color="primary" role="timer" aria-label={`${formatRemainingTime(remainingMs)} left`}>
          {formatCountdown(remainingMs)}
        </AppText>
      </Row>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${(100 * remainingMs) / HOLD_TIMEOUT_MS}%` }]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.full, backgroundColor: colors.divider },
  progress: { height: spacing.xs, borderRadius: radii.full, backgroundColor: colors.primary },
});
