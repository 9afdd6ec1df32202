import { randomUUID } from "expo-crypto";

import { MINUTE_MS, SECOND_MS } from "@/domain/time";

import type { CrashReporter } from "../adapters/CrashReporter";
import type { Backend, Unsubscribe } from "../backend/Backend";
import { convertToActionError } from "../backend/convertToActionError";
import type { UserStorage } from "../storage/userStorage";
import { deliverMessage } from "./deliverMessage";
import { type OutboxEntry, readOutboxEntries, writeOutboxEntries } from "./outboxStorage";

const MIN_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

interface OutboxDependencies {
  backend: Backend;
  storage: UserStorage;
  crashReporter: CrashReporter;
  senderId: string;
}

export interface Outbox {
  /** Oldest first. */
  getEntries: () => OutboxEntry[];
  subscribeToEntries: (onChange: () => void) => Unsubscribe;
  /** Resolves once the message is stored on the phone. If it rejects, the message is never sent. */
  queueMessage: (conversationId: string, body: string) => Promise<void>;
  resendEntry: (entryId: string) => Promise<void>;
  removeEntry: (entryId: string) => Promise<void>;
  /** Sends queued messages until the returned function is called. */
  startSending: () => () => void;
}

/** Stores each message on the phone before it sends it, and sends in order with one message in flight. */
export function createOutbox({ backend, storage, crashReporter, senderId }: OutboxDependencies): Outbox {
  const subscribers = new Set<() => void>();
  let entries: OutboxEntry[] = [];
  let isStarted = false;
  let isSending = false;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  // Each update waits for the initial read and for the update before it, so that none overwrites another.
  let previousUpdate = readOutboxEntries(storage).then(publishEntries, crashReporter.reportError);

  function publishEntries(nextEntries: OutboxEntry[]): void {
    entries = nextEntries;
    subscribers.forEach((onChange) => onChange());
    sendNextEntry();
  }

  function updateEntries(getNextEntries: () => OutboxEntry[]): Promise<void> {
    const update = previousUpdate.then(async () => {
      const nextEntries = getNextEntries();
      await writeOutboxEntries(storage, nextEntries);
      publishEntries(nextEntries);
    });
    previousUpdate = update.catch(crashReporter.reportError);
    return update;
  }

  function setEntryStatus(entryId: string, status: OutboxEntry["status"]): Promise<void> {
    return updateEntries(() => entries.map((entry) => (entry.id === entryId ? { ...entry, status } : entry)));
  }

  function removeEntry(entryId: string): Promise<void> {
    return updateEntries(() => entries.filter(({ id }) => id !== entryId));
  }

  async function sendEntry(entry: OutboxEntry): Promise<void> {
    const outcome = await deliverMessage(backend, senderId, entry);
    await (outcome === "delivered" ? removeEntry(entry.id) : setEntryStatus(entry.id, "failed"));
  }

  function handleSent(): void {
    isSending = false;
    retryDelayMs = MIN_RETRY_DELAY_MS;
    sendNextEntry();
  }

  function scheduleRetry(error: unknown): void {
    if (convertToActionError(error).reason === "internal") {
      crashReporter.reportError(error);
    }
    isSending = false;
    retryTimer = setTimeout(sendNextEntry, retryDelayMs);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  function sendNextEntry(): void {
    const entry = entries.find(({ status }) => status === "queued");
    if (entry !== undefined && isStarted && !isSending) {
      clearTimeout(retryTimer);
      isSending = true;
      sendEntry(entry).then(handleSent, scheduleRetry);
    }
  }

  return {
    getEntries: () => entries,
    subscribeToEntries(onChange) {
      subscribers.add(onChange);
      return () => subscribers.delete(onChange);
    },
    queueMessage: (conversationId, body) =>
      updateEntries(() => [
        ...entries,
        { id: randomUUID(), conversationId, body, queuedAt: Date.now(), status: "queued" },
      ]),
    resendEntry: (entryId) => setEntryStatus(entryId, "queued"),
    removeEntry,
    startSending() {
      isStarted = true;
      sendNextEntry();
      return () => {
        isStarted = false;
      };
    },
  };
}
