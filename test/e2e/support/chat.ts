import { expect, type Page } from "@playwright/test";

import { DAY_MS, HOUR_MS } from "@/domain/time";
import { createCompletedDate } from "@/test/factories/dates";
import type { TestServer } from "@/test/support/TestServer";

import { openTab, tapButton } from "./interactions";

/** Completes a date that was 2 days ago, and leaves `server.clock` at the real time. */
export async function createOpenChat(server: TestServer, options?: Parameters<typeof createCompletedDate>[1]) {
  const startAt = Math.floor(Date.now() / HOUR_MS) * HOUR_MS - 2 * DAY_MS;
  const fixture = await createCompletedDate(server, { startAt, ...options });
  server.clock.setTime(Date.now());
  return fixture;
}

export async function listMessageBodies(server: TestServer, conversationId: string) {
  const messages = await server.getCollection("messages").where("conversationId", "==", conversationId).get();
  return messages.docs.map((message) => message.data().body);
}

/** Starts on any tab. */
export async function openChat(page: Page, otherFirstName: string) {
  await openTab(page, "Chats");
  await tapButton(page, new RegExp(`^${otherFirstName}[,.]`));
}

export async function sendChatMessage(page: Page, body: string) {
  await page.getByRole("textbox", { name: /^Message/ }).fill(body);
  await tapButton(page, "Send");
}

/** Waits until the thread shows the message exactly once. `senderName` is "You" for the member's own. */
export async function expectChatMessage(page: Page, senderName: string, body: string) {
  await expect(page.getByRole("button", { name: `${senderName}: ${body}`, exact: true })).toBeInViewport();
}
