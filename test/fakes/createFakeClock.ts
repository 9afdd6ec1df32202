import { DAY_MS, type EpochMs, HOUR_MS, MINUTE_MS, SECOND_MS } from "@/domain/time";
import type { Clock } from "@/functions/src/adapters/Clock";

type Duration = Partial<Record<"days" | "hours" | "minutes" | "seconds" | "milliseconds", number>>;

export interface FakeClock extends Clock {
  /** Takes epoch milliseconds or an ISO 8601 instant. */
  setTime: (time: EpochMs | string) => void;
  advanceTime: (duration: Duration) => void;
}

/** A clock that changes only through `setTime` and `advanceTime`. */
export function createFakeClock(startMs: EpochMs): FakeClock {
  let nowMs = startMs;

  return {
    getCurrentTimeMs: () => nowMs,
    setTime(time) {
      nowMs = new Date(time).getTime();
    },
    advanceTime({ days = 0, hours = 0, minutes = 0, seconds = 0, milliseconds = 0 }) {
      nowMs += days * DAY_MS + hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS + milliseconds;
    },
  };
}
