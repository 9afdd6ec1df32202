import { formatCount } from "@/domain/formatCount";
import { DAY_MS, type EpochMs, HOUR_MS, MINUTE_MS } from "@/domain/time";

/** "5 min", "3 hours" or "2 days". */
export function formatElapsedTime(startMs: EpochMs, nowMs: EpochMs): string {
  const elapsedMs = Math.max(nowMs - startMs, MINUTE_MS);
  if (elapsedMs < HOUR_MS) {
    return `${Math.floor(elapsedMs / MINUTE_MS)} min`;
  }
  if (elapsedMs < DAY_MS) {
    return formatCount(Math.floor(elapsedMs / HOUR_MS), "hour");
  }
  return formatCount(Math.floor(elapsedMs / DAY_MS), "day");
}
