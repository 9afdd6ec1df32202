import type { TimeWindow } from "@/domain/models/dateRequest";
import type { DateStatus } from "@/domain/models/plannedDate";
import { MAX_SLOT_COUNT_PER_DAY } from "@/domain/slotSchedule";

import type { QuerySpec } from "../backend/Backend";

const PAGE_SIZE = 50;

/** The holds that expire first. */
export function buildHeldBookingsQuery(venueId: string): QuerySpec<"dates"> {
  return {
    collection: "dates",
    filters: [
      ["venueId", "==", venueId],
      ["status", "==", "held"],
    ],
    orderBy: ["holdExpiresAt", "asc"],
    limit: PAGE_SIZE,
  };
}

export function buildBookingsQuery(venueId: string, statuses: DateStatus[]): QuerySpec<"dates"> {
  return {
    collection: "dates",
    filters: [
      ["venueId", "==", venueId],
      ["status", "in", statuses],
    ],
    orderBy: ["startAt", "asc"],
    limit: PAGE_SIZE,
  };
}

export function buildDayBookingsQuery(venueId: string, statuses: DateStatus[], day: TimeWindow): QuerySpec<"dates"> {
  const query = buildBookingsQuery(venueId, statuses);
  return {
    ...query,
    filters: [...query.filters, ["startAt", ">=", day.start], ["startAt", "<", day.end]],
    limit: MAX_SLOT_COUNT_PER_DAY,
  };
}

export function buildDaySlotsQuery(venueId: string, day: TimeWindow): QuerySpec<"slots"> {
  return {
    collection: "slots",
    filters: [
      ["venueId", "==", venueId],
      ["startAt", ">=", day.start],
      ["startAt", "<", day.end],
    ],
    orderBy: ["startAt", "asc"],
    limit: MAX_SLOT_COUNT_PER_DAY,
  };
}

export function buildLastSlotQuery(venueId: string): QuerySpec<"slots"> {
  return { collection: "slots", filters: [["venueId", "==", venueId]], orderBy: ["startAt", "desc"], limit: 1 };
}

export function buildFirstMenuItemQuery(venueId: string): QuerySpec<"menuItems"> {
  return { collection: "menuItems", filters: [["venueId", "==", venueId]], limit: 1 };
}
