import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { TableClockIllustration } from "@/components/illustrations/TableClockIllustration";
import { QueryView } from "@/components/QueryView";
import { Section } from "@/components/Section";
import { formatShortDate } from "@/domain/formatTime";
import type { DateStatus } from "@/domain/models/plannedDate";
import type { Venue } from "@/domain/models/venue";
import { getRangeBounds } from "@/domain/slotSchedule";
import type { CalendarDate } from "@/domain/time";
import { combineQueries } from "@/hooks/combineQueries";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { useNow } from "@/hooks/useNow";
import { useQuery } from "@/hooks/useQuery";
import { buildDayBookingsQuery, buildDaySlotsQuery } from "@/services/queries/bookingQueries";

import { SlotsSkeleton } from "./SlotsSkeleton";
import { formatSlotTotals } from "./slotStates";
import { TableSlotsCard } from "./TableSlotsCard";

const BOOKED_STATUSES: DateStatus[] = ["confirmed", "checkedIn", "completed", "noShow"];

interface DaySlotsProps {
  venue: Venue;
  date: CalendarDate;
}

/** The slots of `date`, table by table. An open slot that has started is hidden. */
export function DaySlots({ venue, date }: DaySlotsProps): ReactElement {
  const nowMs = useNow();
  const isNarrowScreen = useIsNarrowScreen();
  const day = getRangeBounds({ fromDate: date, toDate: date }, venue.timeZone);
  const query = combineQueries({
    slots: useQuery(buildDaySlotsQuery(venue.id, day)),
    bookings: useQuery(buildDayBookingsQuery(venue.id, BOOKED_STATUSES, day)),
  });

  return (
    <QueryView query={query} skeleton={<SlotsSkeleton />}>
      {({ slots, bookings }) => {
        const visibleSlots = slots.filter(({ state, startAt }) => state !== "open" || startAt > nowMs);
        if (visibleSlots.length === 0) {
          return (
            <EmptyState
              // On a small phone, it would push the text below the footer.
              illustration={!isNarrowScreen && <TableClockIllustration />}
              title="No slots on this day"
              message="Pick another day, or publish the times when pairs can book."
            />
          );
        }
        return (
          <Section title={`${formatShortDate(day.start, venue.timeZone)} · ${formatSlotTotals(visibleSlots)}`}>
            {venue.tables.map((table) => (
              <TableSlotsCard
                key={table.id}
                tableName={table.name}
                timeZone={venue.timeZone}
                slots={visibleSlots.filter(({ tableId }) => tableId === table.id)}
                bookings={bookings}
              />
            ))}
          </Section>
        );
      }}
    </QueryView>
  );
}
