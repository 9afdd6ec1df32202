import { onDocumentCreated, onDocumentWritten } from "firebase-functions/firestore";
import { type HttpsFunction, onRequest } from "firebase-functions/https";
import { onSchedule, type ScheduleFunction } from "firebase-functions/scheduler";

import type { Audience } from "../../domain/actions/actionDefinition";
import { eraseDeletedAccounts } from "./account/eraseDeletedAccounts";
import { handleMessageWrite } from "./chat/handleMessageWrite";
import type { ServerContext } from "./core/context";
import { createCallable } from "./core/createCallable";
import { logError } from "./core/logError";
import { processDeadlines } from "./deadlines/processDeadlines";
import { deliverDueMatches } from "./matches/deliverDueMatches";
import { sendNotificationEmail } from "./notifications/sendNotificationEmail";
import { servePhoto } from "./photos/servePhoto";
import { type Caller, routeAction } from "./routeAction";
import { getClientIpAddress } from "./signIn/getClientIpAddress";
import { requestSignInCode } from "./signIn/requestSignInCode";
import { verifySignInCode } from "./signIn/verifySignInCode";

const JOB_TIMEOUT_SECONDS = 540;

/** Defines every Cloud Function. `getContext` is called for each invocation, since secrets are unreadable at deploy time. */
export function createFunctions(getContext: () => ServerContext): Record<string, unknown> {
  function createActionCallable(audience: Audience): HttpsFunction {
    return createCallable(({ auth, data }) => {
      const caller: Caller | null = auth ? { userId: auth.uid, roleClaim: auth.token.role } : null;
      return routeAction(getContext(), audience, caller, data);
    });
  }

  function createScheduledJob(
    schedule: string,
    runJob: (context: ServerContext) => Promise<unknown>,
  ): ScheduleFunction {
    return onSchedule({ schedule, timeoutSeconds: JOB_TIMEOUT_SECONDS }, async () => {
      await runJob(getContext());
    });
  }

  return {
    requestSignInCode: createCallable(({ data, rawRequest }) =>
      requestSignInCode(getContext(), data, getClientIpAddress(rawRequest)),
    ),
    verifySignInCode: createCallable(({ data, rawRequest }) =>
      verifySignInCode(getContext(), data, getClientIpAddress(rawRequest)),
    ),
    handleAccountAction: createActionCallable("account"),
    handleMemberAction: createActionCallable("member"),
    handleVenueAction: createActionCallable("venue"),
    handleCoachAction: createActionCallable("coach"),
    handleReviewerAction: createActionCallable("reviewer"),
    getPhoto: onRequest((request, response) => servePhoto(getContext(), request, response)),
    handleMessageWrite: onDocumentWritten({ document: "messages/{messageId}", retry: true }, ({ params }) =>
      handleMessageWrite(getContext(), params.messageId),
    ),
    sendNotificationEmail: onDocumentCreated("notifications/{notificationId}", ({ params }) =>
      // The runtime would log an escaped SMTP error with its recipient. `processDeadlines` retries the send.
      sendNotificationEmail(getContext(), params.notificationId).catch((error: unknown) => logError("Email", error)),
    ),
    processDeadlines: createScheduledJob("every 1 minutes", processDeadlines),
    deliverDueMatches: createScheduledJob("every 15 minutes", deliverDueMatches),
    eraseDeletedAccounts: createScheduledJob("every 60 minutes", eraseDeletedAccounts),
  };
}
