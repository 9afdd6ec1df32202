import type { EpochMs } from "../time";
import type { Participants } from "./pair";

/** `conversations/{conversationId}`. The id is random, and `Pair.conversationId` refers to it. */
export interface Conversation extends Participants {
  id: string;
  /** The pair's first completed date, which `venueName` and `metAt` describe. */
  dateId: string;
  venueName: string;
  metAt: EpochMs;
  open: boolean;
  lastMessage: Pick<Message, "id" | "senderId" | "body" | "sentAt" | "unsent"> | null;
  lastActivityAt: EpochMs;
}

/** `messages/{messageId}`, written by the sender. */
export interface Message {
  id: string;
  conversationId: string;
  senderId: string;
  body: string;
  /** Stored as a Firestore server timestamp, because a client's clock cannot be trusted. Converted on read. */
  sentAt: EpochMs;
  unsent: boolean;
}

/** `readMarkers/{conversationId}_{userId}`, private to its owner. An optional field is absent until its first write. */
export interface ReadMarker {
  userId: string;
  conversationId: string;
  /** The `sentAt` of the newest message that the user has seen. */
  readAt?: EpochMs;
  /** Set by `handleMessageWrite` and cleared by the owner, so that a query can select the unread conversations. */
  isUnread?: boolean;
}
