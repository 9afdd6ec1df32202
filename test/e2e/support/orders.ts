import type { Page } from "@playwright/test";

import { MINUTE_MS } from "@/domain/time";
import { createCheckedInDate } from "@/test/factories/dates";
import { APPROVED_CARD } from "@/test/fakes/createFakePayments";
import type { TestServer } from "@/test/support/TestServer";

import { openTab, tapButton } from "./interactions";

/** Creates a checked-in date that started 20 minutes ago, and leaves `server.clock` at the real time. */
export async function createDateInProgress(server: TestServer, options?: Parameters<typeof createCheckedInDate>[1]) {
  const startAt = (Math.floor(Date.now() / MINUTE_MS) - 20) * MINUTE_MS;
  const fixture = await createCheckedInDate(server, { startAt, ...options });
  server.clock.setTime(Date.now());
  return fixture;
}

/** Starts on Today, during a checked-in date. */
export async function openTableMenu(page: Page) {
  await tapButton(page, /^Next step: Order at your table/);
}

/** Adds one of each of `itemNames` to the cart, and opens the checkout. */
export async function reviewOrder(page: Page, itemNames: string[]) {
  for (const itemName of itemNames) {
    await tapButton(page, `Add ${itemName}`);
  }
  await tapButton(page, /^Review \d+ item/);
}

export async function payWithCard(page: Page, card = APPROVED_CARD) {
  await page.getByRole("radio", { name: card.label }).click();
  await tapButton(page, /^Pay /);
}

/** As the venue, marks the order that has waited longest as served. */
export async function serveFirstOrder(page: Page) {
  await openTab(page, "Orders");
  await page
    .getByRole("button", { name: /^Served / })
    .first()
    .click();
}
