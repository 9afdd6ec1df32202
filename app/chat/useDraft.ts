import { useEffect, useState } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import { useSession } from "@/contexts/SessionContext";

/** The composer's text for one conversation. It is stored on the phone, so leaving the thread loses nothing. */
export function useDraft(conversationId: string): [draft: string, saveDraft: (text: string) => void] {
  const { storage } = useSession();
  const { reportError } = useAdapters().crashReporter;
  const [draft, setDraft] = useState<string | null>(null);
  const storageKey = `draft/${conversationId}`;

  useEffect(() => {
    storage.readValue(storageKey).then((storedDraft) => {
      if (typeof storedDraft === "string") {
        setDraft((typedDraft) => typedDraft ?? storedDraft);
      }
    }, reportError);
  }, [reportError, storage, storageKey]);

  function saveDraft(text: string): void {
    setDraft(text);
    const write = text === "" ? storage.removeValue(storageKey) : storage.writeValue(storageKey, text);
    write.catch(reportError);
  }

  return [draft ?? "", saveDraft];
}
