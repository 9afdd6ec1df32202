import { type Match, MATCH_LIFETIME_MS } from "@/domain/models/match";
import { DAY_MS, type EpochMs } from "@/domain/time";

/** "3 days left to answer", rounded down so that it never promises more time than there is. */
export function formatMatchExpiry({ deliveredAt }: Match, nowMs: EpochMs): string {
  const dayCount = Math.floor((deliveredAt + MATCH_LIFETIME_MS - nowMs) / DAY_MS);
  if (dayCount < 1) {
    return "Last day to answer";
  }
  return `${dayCount} ${dayCount === 1 ? "day" : "days"} left to answer`;
}
