import type { RateLimit } from "./actions/actionDefinition";
import { DAY_MS, type EpochMs, HOUR_MS, MINUTE_MS, SECOND_MS } from "./time";

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const SIGN_IN_CODE_LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS;
export const MAX_SIGN_IN_ATTEMPT_COUNT = 5;
export const RESEND_INTERVAL_MS = 30 * SECOND_MS;

/** Sliding windows for one contact. */
const SEND_LIMITS: RateLimit[] = [
  { maxCount: 5, windowMs: HOUR_MS },
  { maxCount: 10, windowMs: DAY_MS },
];

/** Keeps only the digits of a typed or pasted code. */
export function normalizeSignInCode(input: string): string {
  return input.replace(/\D/g, "");
}

/** Returns when the hourly and daily limits next allow a code, or 0 if `sentTimes` (oldest first) reach neither. */
export function getSendLimitResetTime(sentTimes: EpochMs[]): EpochMs {
  const resetTimes = SEND_LIMITS.map(({ maxCount, windowMs }) => {
    const oldestCountedTime = sentTimes.at(-maxCount);
    return oldestCountedTime === undefined ? 0 : oldestCountedTime + windowMs;
  });
  return Math.max(...resetTimes);
}
