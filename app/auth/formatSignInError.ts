import { ERROR_MESSAGES } from "@/constants/errorMessages";
import type { ActionError } from "@/domain/ActionError";
import { formatRelativeDate, formatTime } from "@/domain/formatTime";
import type { EpochMs } from "@/domain/time";

/** Returns the message for `error`, with the remaining attempts or the time of the next code where they apply. */
export function formatSignInError({ reason, details }: ActionError, nowMs: EpochMs): string {
  const { remainingAttemptCount, retryAt } = details;
  const message = ERROR_MESSAGES[reason];

  if (reason === "signInCodeIncorrect" && remainingAttemptCount !== undefined) {
    return `${message} ${remainingAttemptCount} ${remainingAttemptCount === 1 ? "try" : "tries"} left.`;
  }
  if (reason === "signInCodeLimitReached" && retryAt !== undefined) {
    return `${message} Try again after ${formatTime(retryAt)} ${formatRelativeDate(retryAt, nowMs).toLowerCase()}.`;
  }
  return message;
}
