import { expect } from "@playwright/test";

import { captureScreen } from "../e2e/support/captureScreen";
import { test } from "../e2e/support/fixtures";
import { expectText, openTab } from "../e2e/support/interactions";
import { createConfirmedDate } from "../factories/dates";

test("Chat locked before meeting", async ({ server, openApp }) => {
  const { senderId } = await createConfirmedDate(server);
  const page = await openApp(senderId);

  await openTab(page, "Chats");

  await expectText(page, "A chat opens here once you’ve had your date.");
  await expect(page.getByRole("button", { name: /^Theo/ })).toHaveCount(0);
  await captureScreen(page, "chat-list-empty");
});
