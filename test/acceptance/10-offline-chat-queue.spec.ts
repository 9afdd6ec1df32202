import { expect } from "@playwright/test";

import { createOpenChat, expectChatMessage, listMessageBodies, openChat, sendChatMessage } from "../e2e/support/chat";
import { test } from "../e2e/support/fixtures";
import { expectText, setOnline } from "../e2e/support/interactions";

test("Offline chat queue", async ({ server, openApp }) => {
  const { senderId, recipientId, conversationId } = await createOpenChat(server);
  const [mayaPage, theoPage] = await Promise.all([openApp(senderId), openApp(recipientId)]);
  await openChat(theoPage, "Maya");
  await openChat(mayaPage, "Theo");
  await setOnline(mayaPage, false);

  await sendChatMessage(mayaPage, "Ramen on Thursday?");
  await expectText(mayaPage, /^Waiting to send$/);
  await setOnline(mayaPage, true);

  await expectChatMessage(theoPage, "Maya", "Ramen on Thursday?");
  await expect(mayaPage.getByText(/^(Waiting to send|Sending|Not sent)/)).toHaveCount(0);
  expect(await listMessageBodies(server, conversationId)).toEqual(["Ramen on Thursday?"]);
});
