import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { CompanionBubble } from "@/components/CompanionBubble";
import { QueryView } from "@/components/QueryView";
import { spacing } from "@/constants/layout";
import type { Match } from "@/domain/models/match";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { useRequiredDocument } from "@/hooks/useRequiredDocument";

import { MatchActions } from "./MatchActions";
import { MatchCardFrame } from "./MatchCardFrame";
import { MatchCardSkeleton } from "./MatchCardSkeleton";
import { MatchPhoto } from "./MatchPhoto";
import { SharedTraits } from "./SharedTraits";

interface MatchCardProps {
  match: Match;
  /** One line below the buttons. */
  hint?: string;
}

export function MatchCard({ match, hint }: MatchCardProps): ReactElement {
  // A small phone omits what the profile repeats, so that the buttons show without scrolling.
  const isNarrowScreen = useIsNarrowScreen();
  const summaryQuery = useRequiredDocument("profileSummaries", match.userB);

  return (
    <QueryView query={summaryQuery} skeleton={<MatchCardSkeleton />}>
      {(summary) => (
        <MatchCardFrame>
          <MatchPhoto summary={summary} />
          <Column gap="md" style={styles.reason}>
            <CompanionBubble text={match.reason} hasCharacter={!isNarrowScreen} />
            {!isNarrowScreen && <SharedTraits summary={summary} />}
          </Column>
          <Column gap="sm" style={styles.actions}>
            <MatchActions match={match} firstName={summary.firstName} />
            {hint !== undefined && (
              <AppText variant="caption" color="textMuted" align="center">
                {hint}
              </AppText>
            )}
          </Column>
        </MatchCardFrame>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  reason: { flexGrow: 1, paddingHorizontal: spacing.lg },
  actions: { padding: spacing.lg },
});
