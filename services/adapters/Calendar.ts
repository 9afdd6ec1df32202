import type { EpochMs } from "@/domain/time";

interface CalendarEvent {
  title: string;
  location: string;
  notes: string;
  startAt: EpochMs;
  endAt: EpochMs;
  timeZone: string;
}

export interface Calendar {
  /** Opens the system's event editor. Android does not report whether the user saved, so it resolves to `closed`. */
  addEvent: (event: CalendarEvent) => Promise<"saved" | "closed" | "denied">;
}
