import type { ReactElement } from "react";

import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { useOwnVenue } from "@/hooks/useOwnVenue";

import { BookingList } from "./BookingList";
import { BookingsSkeleton } from "./BookingsSkeleton";
import { VenueTabHeader } from "./VenueTabHeader";

export function BookingsScreen(): ReactElement {
  const venueQuery = useOwnVenue();

  return (
    <Screen
      header={<VenueTabHeader title="Bookings" />}
      isScrollable={venueQuery.status !== "ready"}
      offlineMessage="You’re offline. Reconnect to answer bookings."
    >
      <QueryView query={venueQuery} skeleton={<BookingsSkeleton />}>
        {(venue) => <BookingList venue={venue} />}
      </QueryView>
    </Screen>
  );
}
