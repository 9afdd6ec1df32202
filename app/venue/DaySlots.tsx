import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { TableClockIllustration } from "@/components/illustrations/TableClockIllustration";
import { QueryView } from "@/components/QueryView";
import { Section } from "@/components/Section";
import { formatLongDate } from "@/domain/formatTime";
import type { DateStatus } from "@/domain/models/plannedDate";
import type { Venue } from "@/domain/models/venue";
import { getRangeBounds } from "@/domain/slotSchedule";
import type { CalendarDate } from "@/domain/time";
import { combineQueries } from "@/hooks/combineQueries";
import { useNow } from "@/hooks/useNow";
import { useQuery } from "@/hooks/useQuery";
import { buildDayBookingsQuery, buildDaySlotsQuery } from "@/services/queries/bookingQueries";

import { SlotTotals } from "./SlotTotals";
import { TableSlotsCard } from "./TableSlotsCard";

const BOOKED_STATUSES: DateStatus[] = ["confirmed", "checkedIn", "completed", "noShow"];

interface DaySlotsProps {
  venue: Venue;
  date: CalendarDate;
}

/** The slots of `date`, table by table. An open slot that has started is hidden. */
export function DaySlots({ venue, date }: DaySlotsProps): ReactElement {
  const nowMs = useNow();
  const day = getRangeBounds({ fromDate: date, toDate: date }, venue.timeZone);
  const query = combineQueries({
    slots: useQuery(buildDaySlotsQuery(venue.id, day)),
    bookings: useQuery(buildDayBookingsQuery(venue.id, BOOKED_STATUSES, day)),
  });

  return (
    <QueryView query={query}>
      {({ slots, bookings }) => {
        const visibleSlots = slots.filter(({ state, startAt }) => state !== "open" || startAt > nowMs);
        if (visibleSlots.length === 0) {
          return (
            <EmptyState
              illustration={<TableClockIllustration />}
              title="No slots on this day"
              message="Publish the times when pairs can book."
            />
          );
        }
        return (
          <Section title={formatLongDate(day.start, venue.timeZone)}>
            <SlotTotals slots={visibleSlots} />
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
