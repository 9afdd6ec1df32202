import { formatDateWithYear } from "@/domain/formatTime";
import type { CalendarDate } from "@/domain/time";

/** "17 May 1996", whatever the device's time zone. */
export function formatBirthDate(birthDate: CalendarDate): string {
  return formatDateWithYear(Date.parse(birthDate), "UTC");
}
