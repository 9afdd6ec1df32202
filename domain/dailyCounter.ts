import type { DailyCounter } from "./models/usage";
import { type EpochMs, getNextLocalMidnight } from "./time";

export function getDailyCount(counter: DailyCounter | null, nowMs: EpochMs): number {
  return counter !== null && nowMs < counter.resetsAt ? counter.count : 0;
}

/** Counts one use. A change of `timeZone` never brings a reset forward, in this day or the next. */
export function incrementDailyCounter(counter: DailyCounter | null, nowMs: EpochMs, timeZone: string): DailyCounter {
  if (counter !== null && nowMs < counter.resetsAt) {
    return { ...counter, count: counter.count + 1 };
  }

  const earliestResetAt = counter === null ? nowMs : getNextLocalMidnight(counter.resetsAt, counter.timeZone);
  return { count: 1, resetsAt: getNextLocalMidnight(Math.max(nowMs, earliestResetAt - 1), timeZone), timeZone };
}
