import { randomUUID } from "node:crypto";

import { Timestamp } from "firebase-admin/firestore";

import { handleMessageWrite } from "@/functions/src/chat/handleMessageWrite";

import { buildConversation } from "../builders/conversations";
import type { TestServer } from "../support/TestServer";
import { createUser } from "./accounts";

/** Creates the users `maya`, `theo` and `outsider`, and the open `conversation-1` of the first two, with no date. */
export async function createConversation(server: TestServer): Promise<void> {
  const conversation = buildConversation();
  await Promise.all([...conversation.memberIds, "outsider"].map((id) => createUser(server, { id })));
  await server.getCollection("conversations").doc(conversation.id).set(conversation);
}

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
