import type { Calendar } from "@/services/adapters/Calendar";

export function createFakeCalendar(): Calendar {
  return { addEvent: () => Promise.resolve("saved") };
}
