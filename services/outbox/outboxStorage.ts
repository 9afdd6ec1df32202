import { type InferType, number, object, string } from "yup";

import { MAX_MESSAGE_LENGTH } from "@/domain/chat";

import type { UserStorage } from "../storage/userStorage";

const STORAGE_KEY = "outbox";

const entrySchema = object({
  /** Becomes the id of the message, so that a resend cannot create a second one. */
  id: string().required().uuid(),
  conversationId: string().required(),
  body: string().required().max(MAX_MESSAGE_LENGTH),
  queuedAt: number().required(),
  /** A `failed` entry was refused by the server. It stays until the member resends or discards it. */
  status: string()
    .required()
    .oneOf(["queued", "failed"] as const),
}).required();

export type OutboxEntry = InferType<typeof entrySchema>;

/** Returns the stored entries, oldest first, without any that are malformed. */
export async function readOutboxEntries(storage: UserStorage): Promise<OutboxEntry[]> {
  const storedValue = await storage.readValue(STORAGE_KEY);
  const values: unknown[] = Array.isArray(storedValue) ? storedValue : [];
  return values.filter((value) => entrySchema.isValidSync(value, { strict: true }));
}

export function writeOutboxEntries(storage: UserStorage, entries: OutboxEntry[]): Promise<void> {
  return storage.writeValue(STORAGE_KEY, entries);
}
