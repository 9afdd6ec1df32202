import type { SlotErrorReason } from "@/domain/actions/slotActions";
import { MAX_SLOT_COUNT_PER_SCHEDULE, MAX_TABLE_COUNT } from "@/domain/slotSchedule";

export const slotErrorMessages: Record<SlotErrorReason, string> = {
  tableNameTaken: "You already have a table with that name.",
  tooManyTables: `You can offer up to ${MAX_TABLE_COUNT} tables. Remove one to add another.`,
  tableHasBookings: "This table has bookings. Cancel them, or wait until they’re over.",
  tooManySlots: `You can publish up to ${MAX_SLOT_COUNT_PER_SCHEDULE.toLocaleString()} slots at a time. Choose fewer dates or tables.`,
  slotHasBooking: "A pair has just taken this slot. You’ll find them in Bookings.",
};
