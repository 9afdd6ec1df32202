import type { ReactElement } from "react";

import { ListGroup } from "@/components/ListGroup";
import { Section } from "@/components/Section";
import { getCheckInWindow } from "@/domain/dateRules";
import { getQueryData } from "@/hooks/getQueryData";
import { useNow } from "@/hooks/useNow";

import { BookingRow } from "../venue/BookingRow";
import { useLiveBookings } from "../venue/useLiveBookings";

/** The bookings inside their check-in window, so that staff see each scan arrive. */
export function ArrivingBookings(): ReactElement | null {
  const nowMs = useNow();
  const liveBookings = getQueryData(useLiveBookings()) ?? [];
  const arrivingBookings = liveBookings.filter((booking) => {
    const { opensAt, closesAt } = getCheckInWindow(booking);
    return opensAt <= nowMs && nowMs <= closesAt;
  });

  if (arrivingBookings.length === 0) {
    return null;
  }
  return (
    <Section title="Arriving now">
      <ListGroup>
        {arrivingBookings.map((booking) => (
          <BookingRow key={booking.id} booking={booking} />
        ))}
      </ListGroup>
    </Section>
  );
}
