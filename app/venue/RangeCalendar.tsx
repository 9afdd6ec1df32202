import dayjs from "dayjs";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar, type CalendarProps, type DateData } from "react-native-calendars";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/Row";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { type DateRange, listRangeDates, MAX_RANGE_DAY_COUNT } from "@/domain/slotSchedule";
import { addDays, type CalendarDate } from "@/domain/time";
import { playSelectionHaptic } from "@/services/haptics";

import { RangeCalendarDay } from "./RangeCalendarDay";
import { RangeCalendarWeekdays } from "./RangeCalendarWeekdays";
import { CALENDAR_DAY_COUNT, WEEKDAYS } from "./venueCalendar";

const CALENDAR_THEME = { calendarBackground: colors.transparent, weekVerticalMargin: 2 };
const MONTH_FORMAT = new Intl.DateTimeFormat(undefined, { month: "long", year: "numeric", timeZone: "UTC" });

interface RangeCalendarProps {
  range: DateRange | null;
  today: CalendarDate;
  onChange: (range: DateRange) => void;
}

function getMonthStart(date: CalendarDate, monthOffset = 0): CalendarDate {
  return dayjs(date).add(monthOffset, "month").format("YYYY-MM-01");
}

function buildMarkedDates(range: DateRange): CalendarProps["markedDates"] {
  return Object.fromEntries(
    listRangeDates(range).map((date) => [
      date,
      { startingDay: date === range.fromDate, endingDay: date === range.toDate },
    ]),
  );
}

/** A month on which one tap selects a day, and a second tap on a later day extends the range to it. */
export function RangeCalendar({ range, today, onChange }: RangeCalendarProps): ReactElement {
  const [monthStart, setMonthStart] = useState(getMonthStart(range?.fromDate ?? today));
  const [anchorDate, setAnchorDate] = useState<CalendarDate | null>(null);
  const lastCalendarDate = addDays(today, CALENDAR_DAY_COUNT);
  const lastRangeDate = addDays(anchorDate ?? lastCalendarDate, MAX_RANGE_DAY_COUNT - 1);
  const maxDate = lastRangeDate < lastCalendarDate ? lastRangeDate : lastCalendarDate;

  function selectDay({ dateString }: DateData): void {
    const extendsRange = anchorDate !== null && dateString >= anchorDate;
    playSelectionHaptic();
    setAnchorDate(extendsRange ? null : dateString);
    onChange({ fromDate: extendsRange ? anchorDate : dateString, toDate: dateString });
  }

  return (
    <View>
      <Row gap="xs">
        <AppText variant="bodyStrong" style={styles.month}>
          {MONTH_FORMAT.format(Date.parse(monthStart))}
        </AppText>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          isDisabled={monthStart <= today}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          isDisabled={getMonthStart(monthStart, 1) > maxDate}
          onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
        />
      </Row>
      <Calendar
        initialDate={monthStart}
        minDate={today}
        maxDate={maxDate}
        firstDay={WEEKDAYS[0]}
        markedDates={range === null ? undefined : buildMarkedDates(range)}
        onDayPress={selectDay}
        customHeader={RangeCalendarWeekdays}
        dayComponent={RangeCalendarDay}
        theme={CALENDAR_THEME}
        hideExtraDays
      />
    </View>
  );
}

const styles = StyleSheet.create({
  month: { flex: 1, paddingLeft: spacing.md },
});
