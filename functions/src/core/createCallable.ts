import { type CallableFunction, type CallableRequest, HttpsError, onCall } from "firebase-functions/https";

import { ActionError } from "../../../domain/ActionError";
import { logError } from "./logError";

/** Creates a callable that sends the client only the `reason` and `details` of an error, never its message. */
export function createCallable(
  handleRequest: (request: CallableRequest<unknown>) => Promise<unknown>,
): CallableFunction<unknown, Promise<unknown>> {
  return onCall(async (request: CallableRequest<unknown>) => {
    try {
      return await handleRequest(request);
    } catch (error) {
      if (error instanceof ActionError) {
        throw new HttpsError("failed-precondition", error.reason, { reason: error.reason, details: error.details });
      }
      logError("Callable", error);
      throw new HttpsError("internal", "internal");
    }
  });
}
