import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";

import { AppText } from "./AppText";
import { Row } from "./Row";

interface StepProgressProps {
  stepIndex: number;
  stepCount: number;
}

export function StepProgress({ stepIndex, stepCount }: StepProgressProps): ReactElement {
  const progressText = `${stepIndex + 1} of ${stepCount}`;

  return (
    <Row gap="xs" accessible role="progressbar" aria-label={`Step ${progressText}`}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
      ))}
      <AppText variant="caption" color="textMuted" style={styles.progressText}>
        {progressText}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: spacing.xs, borderRadius: radii.full, backgroundColor: colors.divider },
  reachedSegment: { backgroundColor: colors.primary },
  progressText: { marginLeft: spacing.sm },
});
