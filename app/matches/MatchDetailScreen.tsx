import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";

import { Button } from "@/components/Button";
import { Column } from "@/components/Column";
import { EmptyState } from "@/components/EmptyState";
import { UnlitCandleIllustration } from "@/components/illustrations/UnlitCandleIllustration";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { fallBackToListedCopy } from "@/hooks/fallBackToListedCopy";
import { getQueryData } from "@/hooks/getQueryData";
import { isDocumentUnavailable } from "@/hooks/isDocumentUnavailable";
import { useDocument } from "@/hooks/useDocument";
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
  const listedMatch = getQueryData(useUnansweredMatches(nowMs))?.find(({ id }) => id === matchId);
  const matchQuery = fallBackToListedCopy(useRequiredDocument("matches", matchId), listedMatch);
  const summaryQuery = useDocument("profileSummaries", getQueryData(matchQuery)?.userB ?? null);
  const isAnswered = matchQuery.status === "ready" && matchQuery.data.status !== "new";

  useEffect(() => {
    if (isAnswered && isFocused) {
      navigation.goBack();
    }
  }, [isAnswered, isFocused, navigation]);

  if (isDocumentUnavailable(matchQuery) || (!isAnswered && isDocumentUnavailable(summaryQuery))) {
    return (
      <Screen title="Introduction">
        <EmptyState
          illustration={<UnlitCandleIllustration />}
          title="This introduction has ended"
          message="There’s nothing you need to do."
        >
          <Button label="Back to Today" variant="secondary" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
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
