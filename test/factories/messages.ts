import { randomUUID } from "node:crypto";

import { Timestamp } from "firebase-admin/firestore";

import { handleMessageWrite } from "@/functions/src/chat/handleMessageWrite";

import type { TestServer } from "../support/TestServer";

/** Stores a message as the app does, sent at the time of `server.clock`, and returns its id. Runs no trigger. */
export async function storeMessage(
  server: TestServer,
  conversationId: string,
  senderId: string,
  body: string,
): Promise<string> {
  const id = randomUUID();
  const sentAt = Timestamp.fromMillis(server.clock.getCurrentTimeMs());
  await server.firestore.doc(`messages/${id}`).set({ id, conversationId, senderId, body, sentAt, unsent: false });
  return id;
}

/** Stores a message and runs its trigger. Advance `server.clock` between two messages to define their order. */
export async function createMessage(
  server: TestServer,
  conversationId: string,
  senderId: string,
  body: string,
): Promise<string> {
  const messageId = await storeMessage(server, conversationId, senderId, body);
  await handleMessageWrite(server, messageId);
  return messageId;
}
