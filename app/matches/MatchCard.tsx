import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Column } from "@/components/Column";
import { CompanionBubble } from "@/components/CompanionBubble";
import { QueryView } from "@/components/QueryView";
import { spacing } from "@/constants/layout";
import type { Match } from "@/domain/models/match";

import { MatchActions } from "./MatchActions";
import { MatchCardFrame } from "./MatchCardFrame";
import { MatchCardSkeleton } from "./MatchCardSkeleton";
import { MatchPhoto } from "./MatchPhoto";
import { SharedTraits } from "./SharedTraits";
import { UnavailableMatchCard } from "./UnavailableMatchCard";
import { useCandidateSummary } from "./useCandidateSummary";

interface MatchCardProps {
  match: Match;
}

export function MatchCard({ match }: MatchCardProps): ReactElement {
  const summaryQuery = useCandidateSummary(match);

  return (
    <QueryView query={summaryQuery} skeleton={<MatchCardSkeleton />}>
      {(summary) =>
        summary === null ? (
          <UnavailableMatchCard matchId={match.id} />
        ) : (
          <MatchCardFrame>
            <MatchPhoto summary={summary} />
            <Column gap="md" style={styles.reason}>
              <CompanionBubble text={match.reason} />
              <SharedTraits summary={summary} />
            </Column>
            <Column gap="sm" style={styles.actions}>
              <MatchActions match={match} firstName={summary.firstName} />
            </Column>
          </MatchCardFrame>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  reason: { flexGrow: 1, paddingHorizontal: spacing.lg },
  actions: { padding: spacing.lg },
});
