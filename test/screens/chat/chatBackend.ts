import { fireEventAsync, screen } from "@testing-library/react-native";

import type { Conversation, Message } from "@/domain/models/conversation";
import { buildConversation, buildMessage } from "@/test/builders/conversations";
import type { FakeBackend } from "@/test/fakes/createFakeBackend";

import { createMemberBackend } from "../support/backends";
import { pressButton } from "../support/pressButton";
import { openScreen } from "../support/renderApp";

export const CONVERSATION_ID = "conversation-1";

/** Stores a message, makes it the conversation's preview and marks it unread, as `handleMessageWrite` does. */
export function addMessage(backend: FakeBackend, overrides: Partial<Message> = {}) {
  const message = buildMessage(overrides);
  backend.setDocument("messages", message.id, message);
  backend.setDocument("conversations", CONVERSATION_ID, { lastMessage: message, lastActivityAt: message.sentAt });
  if (message.senderId !== "maya") {
    backend.setDocument("readMarkers", `${CONVERSATION_ID}_maya`, {
      userId: "maya",
      conversationId: CONVERSATION_ID,
      isUnread: true,
    });
  }
}

/** A backend on which Maya has a conversation with Theo. `messages` are oldest first. */
export function createChatBackend(messages: Partial<Message>[] = [{}], overrides: Partial<Conversation> = {}) {
  const backend = createMemberBackend();
  backend.setDocument("conversations", CONVERSATION_ID, buildConversation(overrides));
  messages.forEach((message, index) => addMessage(backend, { id: `message-${index + 1}`, ...message }));
  return backend;
}

export function listOwnMessages(backend: FakeBackend) {
  return backend.fetchQuery({ collection: "messages", filters: [["senderId", "==", "maya"]], limit: 10 });
}

export function openThread() {
  return openScreen("ChatThread", { conversationId: CONVERSATION_ID });
}

export function typeMessage(text: string) {
  return fireEventAsync.changeText(screen.getByLabelText("Message Theo"), text);
}

export async function sendMessage(text: string) {
  await typeMessage(text);
  await pressButton("Send");
}
