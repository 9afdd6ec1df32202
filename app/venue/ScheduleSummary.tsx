import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Row } from "@/components/Row";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { formatCount } from "@/domain/formatCount";
import type { VenueTable } from "@/domain/models/venue";
import type { SlotSchedule } from "@/domain/slotSchedule";

import { formatDateRange, formatWallClockTimes, formatWeekdays } from "./venueCalendar";

interface ScheduleSummaryProps {
  schedule: SlotSchedule;
  tables: VenueTable[];
  newSlotCount: number;
}

export function ScheduleSummary({ schedule, tables, newSlotCount }: ScheduleSummaryProps): ReactElement {
  const tableNames = tables.filter(({ id }) => schedule.tableIds.includes(id)).map(({ name }) => name);
  const valuesByLabel = {
    Dates: formatDateRange(schedule),
    Days: formatWeekdays(schedule.weekdays),
    Times: formatWallClockTimes(schedule.times),
    Tables: tableNames.join(", "),
  };

  return (
    <Card variant="inverse">
      <AppText variant="title" color="textInverse">
        {newSlotCount === 0 ? "Nothing new" : formatCount(newSlotCount, "new slot")}
      </AppText>
      {Object.entries(valuesByLabel).map(([label, value]) => (
        <Row key={label} gap="lg" style={styles.line}>
          <AppText variant="overline" color="textInverseMuted">
            {label}
          </AppText>
          <AppText variant="chip" color="textInverse" align="right" style={styles.value}>
            {value}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: "baseline", paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.dividerInverse },
  value: { flex: 1 },
});
