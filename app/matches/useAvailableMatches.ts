import { useCallback, useSyncExternalStore } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import { useSession } from "@/contexts/SessionContext";
import type { Match } from "@/domain/models/match";
import { isDocumentUnavailable } from "@/hooks/isDocumentUnavailable";
import { createDocumentSource } from "@/services/storage/createDocumentSource";

/** Omits the matches whose candidate's summary is missing or denied. It shares the listeners of the cards and rows. */
export function useAvailableMatches(matches: Match[]): Match[] {
  const { backend } = useAdapters();
  const { queryCache } = useSession();
  // Both lists of ids are serialized, because React compares dependencies and snapshots by identity.
  const candidateIdsJson = JSON.stringify(matches.map(({ userB }) => userB));

  const subscribeToSummaries = useCallback(
    (onChange: () => void) => {
      const unsubscribers = (JSON.parse(candidateIdsJson) as string[]).map((userId) =>
        queryCache.subscribeToSource(createDocumentSource(backend, "profileSummaries", userId), onChange),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [backend, candidateIdsJson, queryCache],
  );

  function isMatchAvailable({ userB }: Match): boolean {
    const { key } = createDocumentSource(backend, "profileSummaries", userB);
    return !isDocumentUnavailable(queryCache.getResult(key));
  }

  const availableIdsJson = useSyncExternalStore(subscribeToSummaries, () =>
    JSON.stringify(matches.filter(isMatchAvailable).map(({ id }) => id)),
  );
  const availableIds = JSON.parse(availableIdsJson) as string[];
  return matches.filter(({ id }) => availableIds.includes(id));
}
