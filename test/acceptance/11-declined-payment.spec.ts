import { expect } from "@playwright/test";

import { listData } from "@/functions/src/core/documents";

import { captureScreen } from "../e2e/support/captureScreen";
import { test } from "../e2e/support/fixtures";
import { expectText, openTab } from "../e2e/support/interactions";
import { createDateInProgress, openTableMenu, payWithCard, reviewOrder } from "../e2e/support/orders";
import { createMenuItem } from "../factories/orders";
import { DECLINED_CARD } from "../fakes/createFakePayments";
import { listNotificationTypes } from "../support/documents";

test("Declined payment", async ({ server, openApp }) => {
  const { senderId, venue, dateId } = await createDateInProgress(server);
  await createMenuItem(server, venue);
  const [memberPage, venuePage] = await Promise.all([openApp(senderId), openApp(venue.ownerId)]);
  await openTableMenu(memberPage);
  await reviewOrder(memberPage, ["House red"]);

  await payWithCard(memberPage, DECLINED_CARD);

  await expectText(memberPage, "Your payment was declined");
  await captureScreen(memberPage, "orders-declined");
  const orders = listData(await server.getCollection("orders").where("dateId", "==", dateId).get());
  expect(orders).toMatchObject([{ status: "failed" }]);
  expect(await listNotificationTypes(server, venue.ownerId)).not.toContain("orderReceived");
  await openTab(venuePage, "Orders");
  await expectText(venuePage, "Nothing to serve");
  await captureScreen(venuePage, "orders-venue-empty");
});
