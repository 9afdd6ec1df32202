import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { colors } from "@/constants/colors";
import { radii, sizes, spacing } from "@/constants/layout";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Row";

interface PhotoStatusLabelProps {
  hasPhoto: boolean;
}

/** Lies over a member's blurred photo or silhouette, and says why no original shows. */
export function PhotoStatusLabel({ hasPhoto }: PhotoStatusLabelProps): ReactElement {
  return (
    <Row gap="xs" style={styles.label}>
      <Icon name="eye-off-outline" size={sizes.iconSmall} />
      <AppText variant="badge" style={styles.text}>
        {hasPhoto ? "Softened until you meet" : "No photo"}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {
    flexShrink: 1,
    minHeight: spacing.xxl,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
    pointerEvents: "none",
  },
  text: { flexShrink: 1 },
});
