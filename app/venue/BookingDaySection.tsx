import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ListGroup } from "@/components/ListGroup";
import { Section } from "@/components/Section";
import { Touchable } from "@/components/Touchable";
import { spacing } from "@/constants/layout";
import { formatCount } from "@/domain/formatCount";
import { formatRelativeDate } from "@/domain/formatTime";
import type { CalendarDate } from "@/domain/time";

import { BookingRow } from "./BookingRow";
import type { BookingDay } from "./useBookingDays";

interface BookingDaySectionProps {
  day: BookingDay;
  today: CalendarDate;
  onSelectBooking: (dateId: string) => void;
}

export function BookingDaySection({ day, today, onSelectBooking }: BookingDaySectionProps): ReactElement {
  const dayLabel = formatRelativeDate(Date.parse(day.date), Date.parse(today), "UTC");

  return (
    <View style={styles.section}>
      <Section title={`${dayLabel} · ${formatCount(day.bookings.length, "table")}`}>
        <ListGroup>
          {day.bookings.map((booking) => (
            <Touchable key={booking.id} onPress={() => onSelectBooking(booking.id)}>
              <BookingRow booking={booking} />
            </Touchable>
          ))}
        </ListGroup>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: spacing.sm },
});
