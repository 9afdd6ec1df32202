import type { Conversation, Message } from "@/domain/models/conversation";
import { DAY_MS, HOUR_MS } from "@/domain/time";

import { START_TIME_MS } from "../support/startTime";

/** The open, empty conversation of Maya and Theo, who met 2 days ago, unless `overrides` say otherwise. */
export function buildConversation(overrides: Partial<Conversation> = {}): Conversation {
  const metAt = START_TIME_MS - 2 * DAY_MS;
  return {
    id: "conversation-1",
    memberIds: ["maya", "theo"],
    firstNames: { maya: "Maya", theo: "Theo" },
    dateId: "date-1",
    venueName: "Marlowe’s",
    metAt,
    open: true,
    lastMessage: null,
    lastActivityAt: metAt,
    ...overrides,
  };
}

/** A message that Theo sent to Maya an hour ago, unless `overrides` say otherwise. */
export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: "message-1",
    conversationId: "conversation-1",
    senderId: "theo",
    body: "Ramen on Thursday?",
    sentAt: START_TIME_MS - HOUR_MS,
    unsent: false,
    ...overrides,
  };
}
