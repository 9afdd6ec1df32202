import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";

interface DeletionStepProps {
  icon: IconName;
  title: string;
  description: string;
  isLast?: boolean;
}

/** One entry of a vertical timeline. */
export function DeletionStep({ icon, title, description, isLast = false }: DeletionStepProps): ReactElement {
  return (
    <View style={styles.step}>
      <View style={styles.track}>
        <IconTile icon={icon} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <Column gap="xs" isFlexible style={!isLast && styles.spacedText}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", gap: spacing.md },
  track: { alignItems: "center" },
  connector: { flex: 1, width: 2, backgroundColor: colors.divider },
  spacedText: { paddingBottom: spacing.lg },
});
