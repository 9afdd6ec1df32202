import { type ReactElement, useState } from "react";

import { EmptyState } from "@/components/EmptyState";
import { ReservationBookIllustration } from "@/components/illustrations/ReservationBookIllustration";
import { QueryList } from "@/components/QueryList";
import { Section } from "@/components/Section";
import type { Venue } from "@/domain/models/venue";
import { combineQueries } from "@/hooks/combineQueries";
import { getQueryData } from "@/hooks/getQueryData";

import { PushPermissionPrompt } from "../notifications/PushPermissionPrompt";
import { ListingStatusNotice } from "../venueListing/ListingStatusNotice";
import { BookingDaySection } from "./BookingDaySection";
import { BookingSheet } from "./BookingSheet";
import { BookingsSkeleton } from "./BookingsSkeleton";
import { SetUpSteps } from "./SetUpSteps";
import { useBookingDays } from "./useBookingDays";
import { useSetUpProgress } from "./useSetUpProgress";
import { useToday } from "./useToday";
import { useWaitingBookings } from "./useWaitingBookings";
import { WaitingBookingCard } from "./WaitingBookingCard";

interface BookingListProps {
  venue: Venue;
}

/** The confirmation queue, then the confirmed bookings day by day. */
export function BookingList({ venue }: BookingListProps): ReactElement {
  const today = useToday(venue.timeZone);
  const setUpProgress = useSetUpProgress(venue);
  const daysQuery = useBookingDays(venue, today);
  const query = combineQueries({ days: daysQuery, waitingBookings: useWaitingBookings() });
  const [selectedDateId, setSelectedDateId] = useState<string | null>(null);

  const { days, waitingBookings } = getQueryData(query) ?? { days: [], waitingBookings: [] };
  const selectedBooking = days.flatMap(({ bookings }) => bookings).find(({ id }) => id === selectedDateId);
  // The menu is optional, so a venue that has bookings sees the steps only when it has run out of slots.
  const hasBookings = days.length > 0 || waitingBookings.length > 0;
  const showsSetUp =
    query.status === "ready" && setUpProgress !== null && !(hasBookings && setUpProgress.hasFutureSlots);

  return (
    <>
      <QueryList
        query={query.status === "ready" ? { ...query, data: days, loadNextPage: daysQuery.loadNextPage } : query}
        getItemKey={({ date }) => date}
        renderItem={(day) => <BookingDaySection day={day} today={today} onSelectBooking={setSelectedDateId} />}
        header={
          <>
            <ListingStatusNotice />
            {waitingBookings.length > 0 && (
              <Section title="Waiting for you" titleColor="primary">
                {waitingBookings.map((booking) => (
                  <WaitingBookingCard key={booking.id} booking={booking} />
                ))}
              </Section>
            )}
            {showsSetUp && <SetUpSteps progress={setUpProgress} />}
            {venue.isListed && query.status === "ready" && <PushPermissionPrompt label="Get booking alerts" />}
          </>
        }
        skeleton={<BookingsSkeleton />}
        emptyState={
          <EmptyState
            illustration={<ReservationBookIllustration />}
            title="Nothing in the book yet"
            message={
              waitingBookings.length > 0
                ? "The bookings you confirm appear here, day by day."
                : "When a pair picks one of your tables, you have two hours to confirm it here."
            }
          />
        }
      />
      {selectedBooking && <BookingSheet booking={selectedBooking} onClose={() => setSelectedDateId(null)} />}
    </>
  );
}
