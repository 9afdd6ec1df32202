import { expect, type Page, type Route } from "@playwright/test";

import type { ErrorReason } from "@/domain/ActionError";
import type { ActionName } from "@/domain/actions";

/** Runs `triggerAction`, and returns the first request for the member action `action` before it reaches the server. */
export async function interceptAction(page: Page, action: ActionName, triggerAction: () => Promise<void>) {
  const interceptedRoutes: Route[] = [];
  await page.route("**/handleMemberAction", async (route) => {
    if (interceptedRoutes.length === 0 && route.request().postDataJSON()?.data.action === action) {
      interceptedRoutes.push(route);
    } else {
      await route.fallback();
    }
  });

  await triggerAction();
  await expect.poll(() => interceptedRoutes.length).toBe(1);
  return interceptedRoutes[0] as Route;
}

/** Answers an intercepted request as a callable does when its handler throws an `ActionError`. */
export async function rejectAction(route: Route, reason: ErrorReason) {
  const error = { status: "FAILED_PRECONDITION", message: reason, details: { reason, details: {} } };
  await route.fulfill({ status: 400, json: { error } });
}
