import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { EmptyTableIllustration } from "@/components/illustrations/EmptyTableIllustration";
import { spacing } from "@/constants/layout";
import { formatCountdown } from "@/domain/formatTime";
import type { Tier } from "@/domain/models/plan";
import { useTierLimits } from "@/hooks/useTierLimits";

const ILLUSTRATION_HEIGHT_RATIO = 0.32;

const TAGLINES: Record<Tier, string> = {
  free: "One a day, chosen with care.",
  plus: "Three a day, one every 8 hours.",
  pro: "Six a day, one every 4 hours.",
};

interface MatchCountdownProps {
  remainingMs: number;
}

export function MatchCountdown({ remainingMs }: MatchCountdownProps): ReactElement {
  const { height } = useWindowDimensions();
  const limits = useTierLimits();

  return (
    <Column gap="md" style={styles.container}>
      <EmptyTableIllustration size={height * ILLUSTRATION_HEIGHT_RATIO} />
      <Column gap="xs" accessible role="timer">
        <AppText color="textMuted" align="center">
          Your next introduction arrives in
        </AppText>
        <AppText variant="display" color="primary" align="center">
          {formatCountdown(remainingMs)}
        </AppText>
        {limits !== null && (
          <AppText variant="caption" color="textMuted" align="center">
            {TAGLINES[limits.tier]}
          </AppText>
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingBottom: spacing.lg },
});
