import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";
import { Timestamp } from "firebase-admin/firestore";

import { getReadMarkerId } from "@/domain/chat";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/domain/time";

import { buildMessage } from "../builders/conversations";
import { createMember } from "../factories/accounts";
import { createMessage } from "../factories/messages";
import { addProfilePhoto } from "../factories/photos";
import { runAction } from "../support/runAction";
import type { TestServer } from "../support/TestServer";
import { captureScreen } from "./support/captureScreen";
import { createOpenChat, expectChatMessage, listMessageBodies, openChat, sendChatMessage } from "./support/chat";
import { test } from "./support/fixtures";
import { expectText, openTab, setOnline, tapButton } from "./support/interactions";

const LONG_NAME = "Priyadarshini-Alexandrina Rose";

/** Opens a chat between `senderId` and a new member with a photo, who met `ageDays` ago. */
async function createChatWith(server: TestServer, senderId: string, firstName: string, ageDays: number) {
  const recipientId = await createMember(server, { firstName });
  await addProfilePhoto(server, recipientId, ageDays - 2);
  const startAt = Math.floor(Date.now() / HOUR_MS) * HOUR_MS - ageDays * DAY_MS;
  const { conversationId } = await createOpenChat(server, { senderId, recipientId, startAt });

  function addMessage(authorId: string, body: string, ageMs: number) {
    server.clock.setTime(Date.now() - ageMs);
    return createMessage(server, conversationId, authorId, body);
  }
  return { userId: recipientId, addMessage };
}

test("a member reads, sends and unsends messages until the chat closes", async ({ server, openApp }) => {
  const mayaId = await createMember(server, { tier: "pro" });
  await addProfilePhoto(server, mayaId, 1);
  const sam = await createChatWith(server, mayaId, "Sam", 7);
  await createChatWith(server, mayaId, LONG_NAME, 4);
  const theo = await createChatWith(server, mayaId, "Theo", 2);
  await sam.addMessage(mayaId, "Good luck with the marathon on Sunday!", 4 * DAY_MS);
  await theo.addMessage(theo.userId, "I’m still thinking about that camembert.", DAY_MS);
  await theo.addMessage(mayaId, "Only the camembert?", 40 * MINUTE_MS);
  await theo.addMessage(theo.userId, "Ramen on Thursday?", 5 * MINUTE_MS);
  const page = await openApp(mayaId);

  await test.step("read the unread chat", async () => {
    await openTab(page, "Chats, 1 new");
    await expect(page.getByRole("button", { name: /^Theo, unread/ }).locator('img[src^="blob:"]')).toBeVisible();
    await captureScreen(page, "chat-list");
    await openChat(page, "Theo");
    await expectText(page, "You met Theo");
    await tapButton(page, "Back");
    await expect(page.getByRole("tab", { name: "Chats", exact: true })).toBeVisible();
  });

  await test.step("open a chat with no message", async () => {
    await openChat(page, LONG_NAME);
    await expectText(page, `You met ${LONG_NAME}`);
    await captureScreen(page, "chat-thread-empty");
    await page.getByRole("textbox").fill("That was a lovely evening. ".repeat(80));
    await expectText(page, "Too long to send");
    await captureScreen(page, "chat-too-long");
    await tapButton(page, "Back");
  });

  await test.step("send and unsend a message", async () => {
    await openChat(page, "Theo");
    await sendChatMessage(page, "Wrong chat, sorry");
    await tapButton(page, "You: Wrong chat, sorry");
    await expectText(page, "Unsending erases it for you both.");
    await captureScreen(page, "chat-message-options");
    await tapButton(page, "Unsend");
    await theo.addMessage(theo.userId, "I saw nothing.", 0);
    await expectChatMessage(page, "Theo", "I saw nothing.");
    await captureScreen(page, "chat-thread");
  });

  await test.step("fail a message that was queued when the chat closed", async () => {
    await setOnline(page, false);
    await sendChatMessage(page, "Yes. I know just the place.");
    await expectText(page, /^Waiting to send$/);
    await captureScreen(page, "chat-thread-queued");
    await runAction(server, theo.userId, "blockUser", { userId: mayaId });
    await setOnline(page, true);
    await expectText(page, "Not sent. Tap it for options.");
    await expectText(page, "This chat is closed");
    await captureScreen(page, "chat-thread-closed");
    await tapButton(page, "You: Yes. I know just the place.");
    await captureScreen(page, "chat-message-failed");
    await tapButton(page, "Delete");
    await tapButton(page, "Back");
  });

  await test.step("open the chat with a member who has requested deletion", async () => {
    await runAction(server, sam.userId, "requestDeletion", {});
    await expectText(page, "Former member");
    await captureScreen(page, "chat-list-closed");
    await openChat(page, "Former member");
    await captureScreen(page, "chat-thread-former-member");
  });
});

test("a stored message whose acknowledgement was lost is not duplicated after a restart", async ({
  server,
  openApp,
}) => {
  const { senderId, conversationId } = await createOpenChat(server);
  const page = await openApp(senderId);
  const readOutbox = () =>
    page.evaluate((key) => JSON.parse(String(localStorage.getItem(key))).value, `user/${senderId}/outbox`);
  await openChat(page, "Theo");
  await setOnline(page, false);
  await sendChatMessage(page, "See you there");
  await expectText(page, /^Waiting to send$/);
  const [{ id, body }] = await readOutbox();
  const appUrl = page.url();
  await page.goto("about:blank");
  const message = { id, conversationId, senderId, body, sentAt: Timestamp.now(), unsent: false };
  await server.firestore.doc(`messages/${id}`).set(message);

  await setOnline(page, true);
  await page.goto(appUrl);

  await expect.poll(readOutbox).toEqual([]);
  expect(await listMessageBodies(server, conversationId)).toEqual(["See you there"]);
});

test("a long thread loads older pages as the member scrolls", async ({ server, openApp }) => {
  const { senderId, recipientId, conversationId } = await createOpenChat(server);
  const batch = server.firestore.batch();
  for (let index = 0; index < 55; index++) {
    const message = buildMessage({ id: randomUUID(), conversationId, senderId: recipientId, body: `Message ${index}` });
    const sentAt = Timestamp.fromMillis(Date.now() - HOUR_MS + index * MINUTE_MS);
    batch.set(server.firestore.doc(`messages/${message.id}`), { ...message, sentAt });
  }
  // With the messages read, their triggers do not contend for the notification document.
  const readMarker = { userId: senderId, conversationId, readAt: Date.now() };
  batch.set(server.getCollection("readMarkers").doc(getReadMarkerId(conversationId, senderId)), readMarker);
  await batch.commit();
  const page = await openApp(senderId);
  await openChat(page, "Theo");
  await expectChatMessage(page, "Theo", "Message 54");

  await expect(async () => {
    await page
      .getByRole("button", { name: /^Theo: / })
      .last()
      .scrollIntoViewIfNeeded();
    await expect(page.getByText("You met Theo")).toBeAttached({ timeout: 300 });
  }).toPass({ timeout: 30_000 });
});
