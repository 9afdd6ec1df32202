import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";

import { Column } from "@/components/Column";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import type { Match } from "@/domain/models/match";
import { getQueryData } from "@/hooks/getQueryData";
import type { QueryState } from "@/hooks/useCachedSource";
import { useNow } from "@/hooks/useNow";
import { useRequiredDocument } from "@/hooks/useRequiredDocument";

import type { ScreenProps } from "../navigation/routes";
import { formatMatchExpiry } from "./formatMatchExpiry";
import { MatchCard } from "./MatchCard";
import { MatchCardSkeleton } from "./MatchCardSkeleton";
import { useUnansweredMatches } from "./useUnansweredMatches";

/** A match from an earlier day. The screen closes once the match is answered. */
export function MatchDetailScreen({ navigation, route }: ScreenProps<"MatchDetail">): ReactElement {
  const { matchId } = route.params;
  const nowMs = useNow();
  const isFocused = useIsFocused();
  const documentQuery = useRequiredDocument("matches", matchId);
  // Today's list is stored on the phone, so it supplies the match at once, offline too.
  const listedMatch = getQueryData(useUnansweredMatches(nowMs))?.find(({ id }) => id === matchId);
  const matchQuery: QueryState<Match> = listedMatch
    ? { status: "ready", data: listedMatch, isCached: true, retryQuery: documentQuery.retryQuery }
    : documentQuery;
  const isAnswered = matchQuery.status === "ready" && matchQuery.data.status !== "new";

  useEffect(() => {
    if (isAnswered && isFocused) {
      navigation.goBack();
    }
  }, [isAnswered, isFocused, navigation]);

  return (
    <Screen title="Introduction">
      <QueryView query={matchQuery} skeleton={<MatchCardSkeleton />}>
        {(match) => (
          <Column>
            {isAnswered ? <MatchCardSkeleton /> : <MatchCard match={match} hint={formatMatchExpiry(match, nowMs)} />}
          </Column>
        )}
      </QueryView>
    </Screen>
  );
}
