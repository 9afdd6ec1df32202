import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { spacing } from "@/constants/layout";

import { formatWeekday, WEEKDAYS } from "./venueCalendar";

export function RangeCalendarWeekdays(): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      {WEEKDAYS.map((weekdayIndex) => (
        <AppText key={weekdayIndex} variant="badge" color="textMuted" align="center" style={styles.weekday}>
          {formatWeekday(weekdayIndex, "short")}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingVertical: spacing.sm },
  weekday: { flex: 1 },
});
