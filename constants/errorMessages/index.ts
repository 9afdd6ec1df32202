import type { ErrorReason } from "@/domain/ActionError";

import { accountErrorMessages } from "./accountErrorMessages";
import { bookingErrorMessages } from "./bookingErrorMessages";
import { checkInErrorMessages } from "./checkInErrorMessages";
import { companionErrorMessages } from "./companionErrorMessages";
import { feedbackErrorMessages } from "./feedbackErrorMessages";
import { matchErrorMessages } from "./matchErrorMessages";
import { membershipErrorMessages } from "./membershipErrorMessages";
import { orderErrorMessages } from "./orderErrorMessages";
import { partnerErrorMessages } from "./partnerErrorMessages";
import { profileErrorMessages } from "./profileErrorMessages";
import { requestErrorMessages } from "./requestErrorMessages";
import { reviewErrorMessages } from "./reviewErrorMessages";
import { safetyErrorMessages } from "./safetyErrorMessages";
import { signInErrorMessages } from "./signInErrorMessages";
import { slotErrorMessages } from "./slotErrorMessages";

/** What users read for each error reason. */
export const ERROR_MESSAGES: Record<ErrorReason, string> = {
  unauthenticated: "You’ve been signed out. Sign in again to carry on.",
  permissionDenied: "This isn’t available to you any more.",
  accountInactive: "Your account can’t do this right now.",
  invalidInput: "Something you entered doesn’t look right. Check it and try again.",
  notFound: "We couldn’t find that. It may have been removed.",
  rateLimited: "That’s a lot in a short time. Wait a little and try again.",
  quotaExceeded: "You’ve reached your plan’s limit.",
  modelUnavailable: "The companion is unavailable, try again",
  offline: "You’re offline. Reconnect and try again.",
  timeout: "That took too long. Try again.",
  internal: "Something went wrong on our side. Try again.",
  ...accountErrorMessages,
  ...bookingErrorMessages,
  ...checkInErrorMessages,
  ...companionErrorMessages,
  ...feedbackErrorMessages,
  ...matchErrorMessages,
  ...membershipErrorMessages,
  ...orderErrorMessages,
  ...partnerErrorMessages,
  ...profileErrorMessages,
  ...requestErrorMessages,
  ...reviewErrorMessages,
  ...safetyErrorMessages,
  ...signInErrorMessages,
  ...slotErrorMessages,
};
