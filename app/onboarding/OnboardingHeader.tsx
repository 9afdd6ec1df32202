import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SettingsButton } from "@/app/auth/SettingsButton";
import { AppText } from "@/components/AppText";
import { Row } from "@/components/Row";
import { StackHeader } from "@/components/StackHeader";
import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";

import { STEP_NAMES, type StepName } from "./onboardingSteps";

interface OnboardingHeaderProps {
  stepName: StepName;
}

export function OnboardingHeader({ stepName }: OnboardingHeaderProps): ReactElement {
  const navigation = useNavigation();
  const stepIndex = STEP_NAMES.indexOf(stepName);
  const progressText = `${stepIndex + 1} of ${STEP_NAMES.length}`;

  return (
    <StackHeader
      onBack={stepIndex === 0 ? () => navigation.navigate("Consent") : undefined}
      actions={<SettingsButton />}
    >
      <Row gap="xs" accessible role="progressbar" aria-label={`Step ${progressText}`}>
        {STEP_NAMES.map((name, index) => (
          <View key={name} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
        <AppText variant="caption" color="textMuted" style={styles.progressText}>
          {progressText}
        </AppText>
      </Row>
    </StackHeader>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: spacing.xs, borderRadius: radii.full, backgroundColor: colors.divider },
  reachedSegment: { backgroundColor: colors.primary },
  progressText: { marginLeft: spacing.sm },
});
