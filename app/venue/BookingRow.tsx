import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Column } from "@/components/Column";
import { Row } from "@/components/Row";
import { spacing } from "@/constants/layout";
import { formatTime } from "@/domain/formatTime";
import type { PlannedDate } from "@/domain/models/plannedDate";

import { formatGuestNames, getBookingBadge, listDelayLabels } from "./bookingText";

interface BookingRowProps {
  booking: PlannedDate;
}

export function BookingRow({ booking }: BookingRowProps): ReactElement {
  const delayLabels = listDelayLabels(booking);

  return (
    <Row gap="md" style={styles.row}>
      <AppText variant="subheading" style={styles.time}>
        {formatTime(booking.startAt, booking.venue.timeZone)}
      </AppText>
      <Row gap="xs" isWrapping style={styles.details}>
        <Column style={styles.guests}>
          <AppText variant="bodyStrong">{formatGuestNames(booking)}</AppText>
          <AppText variant="caption" color="textMuted">
            {booking.tableName}
          </AppText>
          {delayLabels.length > 0 && (
            <AppText variant="badge" color="primary">
              {delayLabels.join("\n")}
            </AppText>
          )}
        </Column>
        <Badge {...getBookingBadge(booking)} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  time: { minWidth: 58 },
  details: { flex: 1 },
  // The badge moves below the names where they would get less than this width.
  guests: { flexGrow: 1, flexBasis: 124 },
});
