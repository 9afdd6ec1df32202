import * as Sentry from "@sentry/react-native";

import type { CrashReporter } from "./CrashReporter";

/** Starts Sentry without breadcrumbs, whose URLs and touch targets would hold user ids and names. */
export function createSentryCrashReporter(dsn: string): CrashReporter {
  Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0 });
  return {
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
