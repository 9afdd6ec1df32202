import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { TableClockIllustration } from "@/components/illustrations/TableClockIllustration";
import { Section } from "@/components/Section";
import { formatShortDate } from "@/domain/formatTime";
import type { PlannedDate } from "@/domain/models/plannedDate";
import type { Slot } from "@/domain/models/slot";
import type { Venue } from "@/domain/models/venue";
import type { EpochMs } from "@/domain/time";
import { useNow } from "@/hooks/useNow";

import { formatSlotTotals } from "./slotStates";
import { TableSlotsCard } from "./TableSlotsCard";

interface DaySlotsProps {
  venue: Venue;
  dayStartMs: EpochMs;
  slots: Slot[];
  bookings: PlannedDate[];
}

/** The slots of one day, table by table. An open slot that has started is hidden. */
export function DaySlots({ venue, dayStartMs, slots, bookings }: DaySlotsProps): ReactElement {
  const nowMs = useNow();
  const visibleSlots = slots.filter(({ state, startAt }) => state !== "open" || startAt > nowMs);

  if (visibleSlots.length === 0) {
    return (
      <EmptyState
        illustration={<TableClockIllustration />}
        isIllustrationOptional
        title="No slots on this day"
        message="Pick another day, or publish the times when pairs can book."
      />
    );
  }
  return (
    <Section title={`${formatShortDate(dayStartMs, venue.timeZone)} · ${formatSlotTotals(visibleSlots)}`}>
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
}
