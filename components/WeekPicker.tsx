import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { CalendarProvider, WeekCalendar } from "react-native-calendars";

import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { addDays, type CalendarDate } from "@/domain/time";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { WeekPickerContext, type WeekPickerProps } from "./WeekPickerContext";
import { WeekPickerDay } from "./WeekPickerDay";

const DAYS_PER_WEEK = 7;
const STRIP_HEIGHT = 58;
const CALENDAR_THEME = { calendarBackground: colors.transparent };
const MONTH_FORMAT = new Intl.DateTimeFormat(undefined, { month: "long", timeZone: "UTC" });

function getWeekdayIndex(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

/** "January", or "January – February" for a week in two months. */
function formatWeekMonths(weekStartDate: CalendarDate): string {
  const firstMonth = MONTH_FORMAT.format(new Date(weekStartDate));
  const lastMonth = MONTH_FORMAT.format(new Date(addDays(weekStartDate, DAYS_PER_WEEK - 1)));
  return firstMonth === lastMonth ? firstMonth : `${firstMonth} – ${lastMonth}`;
}

/** A strip of seven days that pages by swipe or by its arrows. Use it inside a `Card`. */
export function WeekPicker(props: WeekPickerProps): ReactElement {
  const { selectedDate, minDate, maxDate } = props;
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const [paging, setPaging] = useState({ selectedDate, visibleDate: selectedDate });

  // A new selection returns the strip to the selected week.
  const visibleDate = paging.selectedDate === selectedDate ? paging.visibleDate : selectedDate;
  const firstWeekdayIndex = getWeekdayIndex(minDate);
  const dayOffset = (getWeekdayIndex(visibleDate) - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekStartDate = addDays(visibleDate, -dayOffset);
  const nextWeekStartDate = addDays(weekStartDate, DAYS_PER_WEEK);
  const height = Math.ceil(STRIP_HEIGHT * Math.max(1, fontScale));
  const showDate = (date: CalendarDate): void => setPaging({ selectedDate, visibleDate: date });

  return (
    // A hidden screen reports a width of 0.
    <View style={styles.picker} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <Row gap="xs">
        <AppText variant="bodyStrong" aria-live="polite" style={styles.months}>
          {formatWeekMonths(weekStartDate)}
        </AppText>
        <IconButton
          icon="chevron-back"
          label="Previous week"
          isDisabled={weekStartDate <= minDate}
          onPress={() => showDate(addDays(weekStartDate, -DAYS_PER_WEEK))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next week"
          isDisabled={nextWeekStartDate > maxDate}
          onPress={() => showDate(nextWeekStartDate)}
        />
      </Row>
      <WeekPickerContext value={{ ...props, weekStartDate }}>
        <View role="radiogroup" aria-label="Day" style={{ height }}>
          {/* `WeekCalendar` reads its page size and first weekday only when it mounts. */}
          <CalendarProvider key={`${width}-${height}-${minDate}`} date={visibleDate} onDateChanged={showDate}>
            <WeekCalendar
              firstDay={firstWeekdayIndex}
              calendarWidth={width}
              calendarHeight={height}
              dayComponent={WeekPickerDay}
              theme={CALENDAR_THEME}
              allowShadow={false}
              hideDayNames
              style={styles.week}
            />
          </CalendarProvider>
        </View>
      </WeekPickerContext>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { marginHorizontal: -spacing.sm, marginTop: -spacing.sm },
  months: { flex: 1, paddingLeft: spacing.sm },
  week: { marginTop: 0, marginBottom: 0, paddingLeft: 0, paddingRight: 0 },
});
