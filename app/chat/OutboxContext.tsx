import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
  useSyncExternalStore,
} from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import { useIsOnline } from "@/contexts/ConnectivityContext";
import { useSession } from "@/contexts/SessionContext";
import { useRequiredContext } from "@/contexts/useRequiredContext";
import { createOutbox, type Outbox } from "@/services/outbox/createOutbox";
import type { OutboxEntry } from "@/services/outbox/outboxStorage";

const OutboxContext = createContext<Outbox | null>(null);

/** Owns the signed-in member's outbox, which sends whenever the phone is online, whichever screen is open. */
export function OutboxProvider({ children }: PropsWithChildren): ReactElement {
  const { backend, crashReporter } = useAdapters();
  const { storage, userId } = useSession();
  const isOnline = useIsOnline();
  const [outbox] = useState(() => createOutbox({ backend, storage, crashReporter, senderId: userId }));

  useEffect(() => (isOnline ? outbox.startSending() : undefined), [isOnline, outbox]);

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}

export function useOutbox(): Outbox {
  return useRequiredContext(OutboxContext, "OutboxProvider");
}

/** Returns the undelivered messages of one conversation, oldest first. */
export function useOutboxEntries(conversationId: string): OutboxEntry[] {
  const { subscribeToEntries, getEntries } = useOutbox();
  return useSyncExternalStore(subscribeToEntries, getEntries).filter(
    (entry) => entry.conversationId === conversationId,
  );
}
