import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { DateData } from "react-native-calendars";

import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";
import { useRequiredContext } from "@/contexts/useRequiredContext";
import { formatLongDate } from "@/domain/formatTime";
import { addDays } from "@/domain/time";
import { playSelectionHaptic } from "@/services/haptics";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";
import { WeekPickerContext } from "./WeekPickerContext";

// `DateData.timestamp` is midnight in UTC.
const WEEKDAY_FORMAT = new Intl.DateTimeFormat(undefined, { weekday: "short", timeZone: "UTC" });

interface WeekPickerDayProps {
  date?: DateData;
}

export function WeekPickerDay({ date }: WeekPickerDayProps): ReactElement | null {
  const picker = useRequiredContext(WeekPickerContext, "WeekPicker");
  if (date === undefined) {
    return null;
  }
  const { dateString, day, timestamp } = date;
  const isSelected = dateString === picker.selectedDate;
  const isInRange = dateString >= picker.minDate && dateString <= picker.maxDate;
  const isVisible = dateString >= picker.weekStartDate && dateString <= addDays(picker.weekStartDate, 6);

  function handlePress(): void {
    playSelectionHaptic();
    picker.onSelectDate(dateString);
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isVisible ? formatLongDate(timestamp, "UTC") : undefined}
      aria-hidden={!isVisible}
      disabled={!isInRange || !isVisible}
      onPress={handlePress}
      style={[styles.day, isSelected && styles.selectedDay, !isInRange && styles.disabledDay]}
    >
      <AppText variant="badge" color={isSelected ? "textInverse" : "textMuted"} numberOfLines={1} adjustsFontSizeToFit>
        {WEEKDAY_FORMAT.format(timestamp)}
      </AppText>
      <AppText variant="button" color={isSelected ? "textInverse" : "text"}>
        {day}
      </AppText>
      {picker.markedDates?.includes(dateString) && <View style={[styles.dot, isSelected && styles.selectedDot]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: "stretch",
    alignItems: "center",
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderRadius: radii.field,
  },
  selectedDay: { backgroundColor: colors.primary },
  disabledDay: { opacity: 0.35 },
  dot: {
    position: "absolute",
    bottom: 6,
    width: 5,
    height: 5,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  selectedDot: { backgroundColor: colors.textInverse },
});
