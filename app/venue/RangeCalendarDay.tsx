import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { DateData } from "react-native-calendars";

import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { colors } from "@/constants/colors";
import { radii, sizes } from "@/constants/layout";
import { formatLongDate } from "@/domain/formatTime";

interface RangeCalendarDayProps {
  date?: DateData;
  state?: string;
  /** Present on each day of the selected range. */
  marking?: { startingDay?: boolean; endingDay?: boolean };
  onPress?: (date?: DateData) => void;
}

export function RangeCalendarDay({ date, state, marking, onPress }: RangeCalendarDayProps): ReactElement | null {
  if (date === undefined) {
    return null;
  }
  const { startingDay: isFirst = false, endingDay: isLast = false } = marking ?? {};
  const isDisabled = state === "disabled";

  return (
    <Touchable
      role="checkbox"
      aria-checked={marking !== undefined}
      aria-label={formatLongDate(date.timestamp, "UTC")}
      disabled={isDisabled}
      onPress={() => onPress?.(date)}
      style={[styles.cell, marking && styles.inRange, isFirst && styles.first, isLast && styles.last]}
    >
      <View style={[styles.day, (isFirst || isLast) && styles.endpoint, isDisabled && styles.disabled]}>
        <AppText variant="bodyStrong" color={isFirst || isLast ? "textInverse" : "text"}>
          {date.day}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: "stretch" },
  inRange: { backgroundColor: colors.surfaceAccent },
  first: { borderTopLeftRadius: radii.tile, borderBottomLeftRadius: radii.tile },
  last: { borderTopRightRadius: radii.tile, borderBottomRightRadius: radii.tile },
  day: { minHeight: sizes.touchTarget, alignItems: "center", justifyContent: "center" },
  endpoint: { borderRadius: radii.tile, backgroundColor: colors.accent },
  disabled: { opacity: 0.35 },
});
