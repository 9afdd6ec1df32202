import type { PlannedDate } from "@/domain/models/plannedDate";
import type { Venue } from "@/domain/models/venue";
import { getRangeBounds } from "@/domain/slotSchedule";
import { type CalendarDate, getLocalDate } from "@/domain/time";
import { getQueryData } from "@/hooks/getQueryData";
import type { PagedQueryState } from "@/hooks/usePagedQuery";
import { useQuery } from "@/hooks/useQuery";
import { buildDayBookingsQuery } from "@/services/queries/bookingQueries";

import { useLiveBookings } from "./useLiveBookings";

export interface BookingDay {
  date: CalendarDate;
  bookings: PlannedDate[];
}

function groupBookingsByDay(bookings: PlannedDate[], timeZone: string): BookingDay[] {
  const days: BookingDay[] = [];
  for (const booking of [...bookings].sort((left, right) => left.startAt - right.startAt)) {
    const date = getLocalDate(booking.startAt, timeZone);
    const lastDay = days.at(-1);
    if (lastDay?.date === date) {
      lastDay.bookings.push(booking);
    } else {
      days.push({ date, bookings: [booking] });
    }
  }
  return days;
}

/** The live bookings and those that ended `today`, grouped by the venue's calendar day. */
export function useBookingDays(venue: Venue, today: CalendarDate): PagedQueryState<BookingDay> {
  const liveBookings = useLiveBookings();
  const todayBounds = getRangeBounds({ fromDate: today, toDate: today }, venue.timeZone);
  const endedBookingsQuery = buildDayBookingsQuery(venue.id, ["completed", "noShow"], todayBounds);
  const endedBookings = getQueryData(useQuery(endedBookingsQuery, { isPersisted: false })) ?? [];

  if (liveBookings.status !== "ready") {
    return liveBookings;
  }
  // The two listeners update separately, so a booking that has just ended can be in both.
  const bookingsById = new Map([...liveBookings.data, ...endedBookings].map((booking) => [booking.id, booking]));
  return { ...liveBookings, data: groupBookingsByDay([...bookingsById.values()], venue.timeZone) };
}
