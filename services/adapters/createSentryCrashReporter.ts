import * as Sentry from "@sentry/react-native";

import { ActionError } from "@/domain/ActionError";

import { redactPersonalData } from "../redactPersonalData";
import type { CrashReporter } from "./CrashReporter";

function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const values = event.exception?.values?.map((exception) => ({
    ...exception,
    value: redactPersonalData(exception.value ?? ""),
  }));
  // Sentry copies a thrown value that is not an `Error` into `extra`.
  return { ...event, exception: { values }, extra: undefined, user: undefined };
}

/** Starts Sentry with redacted messages and without breadcrumbs, whose URLs and touch targets hold ids and names. */
export function createSentryCrashReporter(dsn: string): CrashReporter {
  Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: redactEvent });
  return {
    reportError(error) {
      const isOfflineError = error instanceof ActionError && error.reason === "offline";
      if (!isOfflineError) {
        Sentry.captureException(error);
      }
    },
  };
}
