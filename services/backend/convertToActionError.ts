import { ActionError, type ErrorDetails, type ErrorReason } from "@/domain/ActionError";

interface FirebaseErrorFields {
  code?: string;
  message?: string;
  details?: { reason?: ErrorReason; details?: ErrorDetails };
}

const REASONS_BY_FIREBASE_CODE: Record<string, ErrorReason> = {
  "auth/network-request-failed": "offline",
  "functions/deadline-exceeded": "timeout",
  "functions/unauthenticated": "unauthenticated",
  "permission-denied": "permissionDenied",
  unauthenticated: "unauthenticated",
  unavailable: "offline",
};

// The SDK gives a call that received no response the code `functions/internal`, and this HTTP status in its message.
const NO_RESPONSE_SUFFIX = "[0]";

/** Restores the `ActionError` that a callable sent, or maps a Firebase error code. Anything else is `internal`. */
export function convertToActionError(error: unknown): ActionError {
  if (error instanceof ActionError) {
    return error;
  }
  const { code = "", message = "", details } = Object(error) as FirebaseErrorFields;
  const hasNoResponse = code === "functions/internal" && message.endsWith(NO_RESPONSE_SUFFIX);
  const reason = hasNoResponse ? "offline" : (details?.reason ?? REASONS_BY_FIREBASE_CODE[code] ?? "internal");
  return new ActionError(reason, `Request failed: ${String(error)}`, details?.details);
}
