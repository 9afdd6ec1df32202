import type { DocumentData, Timestamp } from "firebase-admin/firestore";

import type { Message } from "../../../domain/models/conversation";

/** Converts the data of a stored message, whose `sentAt` is a Firestore timestamp. */
export function parseMessage(data: DocumentData): Message {
  return { ...(data as Message), sentAt: (data.sentAt as Timestamp).toMillis() };
}
