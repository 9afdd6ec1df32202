import { type CalendarDate, getLocalDate, MINUTE_MS } from "@/domain/time";
import { useNow } from "@/hooks/useNow";

export function useToday(timeZone: string): CalendarDate {
  return getLocalDate(useNow(MINUTE_MS), timeZone);
}
