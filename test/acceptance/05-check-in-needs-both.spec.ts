import { expect } from "@playwright/test";

import { MINUTE_MS } from "@/domain/time";
import { processDateDeadline } from "@/functions/src/deadlines/processDateDeadline";

import { captureScreen } from "../e2e/support/captureScreen";
import { test } from "../e2e/support/fixtures";
import { expectText, openTab, tapButton } from "../e2e/support/interactions";
import { checkInWithCode } from "../e2e/support/venue";
import { createConfirmedDate } from "../factories/dates";
import { getDocument } from "../support/documents";
import { runAction } from "../support/runAction";

test("Check-in needs both", async ({ server, openApp }) => {
  const { dateId, senderId, venue, startAt } = await createConfirmedDate(server, { startAt: Date.now() });
  server.clock.setTime(Date.now());
  const { code } = await runAction(server, venue.ownerId, "getTableCode", {});
  const page = await openApp(senderId);
  await tapButton(page, /Check in at Marlowe’s/);
  await checkInWithCode(page, code);

  server.clock.setTime(startAt + 45 * MINUTE_MS);
  await processDateDeadline(server, dateId);

  expect(await getDocument(server, "dates", dateId)).toMatchObject({ status: "noShow" });
  await expectText(page, "Theo didn’t check in");
  await captureScreen(page, "check-in-no-show");
  const conversations = await server
    .getCollection("conversations")
    .where("memberIds", "array-contains", senderId)
    .get();
  expect(conversations.size).toBe(0);
  await tapButton(page, "Back");
  await openTab(page, "Chats");
  await expectText(page, "Meet first. Message after.");
});
