import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Row } from "@/components/Row";
import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";
import { getEmergencyNumber } from "@/domain/emergencyNumbers";
import type { SafetyConcern } from "@/domain/safetyConcern";
import { getQueryData } from "@/hooks/getQueryData";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { useOwnProfile } from "@/hooks/useOwnProfile";

const MESSAGES: Record<SafetyConcern, string> = {
  selfHarm: "You don’t have to face this alone.",
  danger: "In danger? Get help now.",
};

interface EmergencyHelpProps {
  concern: SafetyConcern;
}

export function EmergencyHelp({ concern }: EmergencyHelpProps): ReactElement {
  const openUrl = useOpenUrl();
  const emergencyNumber = getEmergencyNumber(getQueryData(useOwnProfile())?.countryCode);

  return (
    <Row gap="md" style={styles.container}>
      <AppText variant="captionStrong" role="alert" aria-live="assertive" style={styles.message}>
        {MESSAGES[concern]}
      </AppText>
      <Button
        label={`Call ${emergencyNumber}`}
        icon="call"
        variant="danger"
        onPress={() => openUrl(`tel:${emergencyNumber}`)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  container: {
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.dangerTint,
  },
  message: { flex: 1 },
});
