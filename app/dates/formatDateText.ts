import { formatCount } from "@/domain/formatCount";
import { formatRelativeDate, formatTime } from "@/domain/formatTime";
import type { TimeWindow } from "@/domain/models/dateRequest";
import type { Quota } from "@/domain/quota";
import { type EpochMs, HOUR_MS, MINUTE_MS } from "@/domain/time";

/** "Tomorrow · 19:30". */
export function formatRelativeDateTime(timeMs: EpochMs, nowMs: EpochMs, timeZone: string): string {
  return `${formatRelativeDate(timeMs, nowMs, timeZone)} · ${formatTime(timeMs, timeZone)}`;
}

/** "18:00–21:00". */
export function formatTimeRange({ start, end }: TimeWindow, timeZone: string): string {
  return `${formatTime(start, timeZone)}–${formatTime(end, timeZone)}`;
}

/** "47 hours", or "25 minutes" under 2 hours. */
export function formatRemainingTime(remainingMs: number): string {
  if (remainingMs >= 2 * HOUR_MS) {
    return `${Math.floor(remainingMs / HOUR_MS)} hours`;
  }
  return formatCount(Math.max(1, Math.ceil(remainingMs / MINUTE_MS)), "minute");
}

/** "2 of 3 requests left this week". Undefined while `quota` loads, and if it is unlimited. */
export function formatWeeklyQuota(quota: Quota | null, singularNoun: string): string | undefined {
  if (quota?.limit == null || quota.remainingCount === null) {
    return undefined;
  }
  return `${quota.remainingCount} of ${formatCount(quota.limit, singularNoun)} left this week`;
}
