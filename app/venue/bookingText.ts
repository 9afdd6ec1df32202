import type { Tone } from "@/constants/tones";
import { hasCheckedIn } from "@/domain/dateRules";
import { formatDateTime } from "@/domain/formatTime";
import type { DateStatus, PlannedDate } from "@/domain/models/plannedDate";
import { getFirstName } from "@/domain/participants";

interface BookingBadge {
  label: string;
  tone: Tone;
}

const STATUS_BADGES: Record<DateStatus, BookingBadge> = {
  held: { label: "Waiting", tone: "primary" },
  confirmed: { label: "Confirmed", tone: "neutral" },
  checkedIn: { label: "Checked in", tone: "success" },
  completed: { label: "Finished", tone: "neutral" },
  noShow: { label: "No-show", tone: "danger" },
  cancelled: { label: "Cancelled", tone: "danger" },
};

export function hasAnyCheckIn({ checkinA, checkinB }: PlannedDate): boolean {
  return checkinA !== null || checkinB !== null;
}

export function getBookingBadge(booking: PlannedDate): BookingBadge {
  if (booking.status === "confirmed" && hasAnyCheckIn(booking)) {
    return { label: "1 of 2 here", tone: "primary" };
  }
  return STATUS_BADGES[booking.status];
}

/** "Maya & Theo". */
export function formatGuestNames(booking: PlannedDate): string {
  return booking.memberIds.map((userId) => getFirstName(booking, userId)).join(" & ");
}

/** "Sat 16 Jan · 19:30 · Window". */
export function formatBookingSlot({ startAt, venue, tableName }: PlannedDate): string {
  return `${formatDateTime(startAt, venue.timeZone)} · ${tableName}`;
}

/** Returns the announced delay of a guest who is still expected, or null. */
export function getDelayMinutes(booking: PlannedDate, userId: string): number | null {
  const isExpected = booking.status === "confirmed" && !hasCheckedIn(booking, userId);
  return isExpected ? (booking.runningLateMinutes[userId] ?? null) : null;
}

/** "Theo is 10 min late", for each delayed guest. */
export function listDelayLabels(booking: PlannedDate): string[] {
  return booking.memberIds.flatMap((userId) => {
    const delayMinutes = getDelayMinutes(booking, userId);
    return delayMinutes === null ? [] : [`${getFirstName(booking, userId)} is ${delayMinutes} min late`];
  });
}
