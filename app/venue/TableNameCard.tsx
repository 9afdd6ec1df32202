import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Column } from "@/components/Column";
import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";

import type { TableForm } from "./useTableForm";

/** Previews the typed name on a paper reservation card. */
export function TableNameCard({ control }: Pick<TableForm, "control">): ReactElement {
  const name = useWatch({ control, name: "name" });

  return (
    <Card variant="inverse" aria-hidden style={styles.card}>
      <Column gap="xs" style={styles.frame}>
        <AppText variant="overline" color="accentInverse" align="center">
          Table for two
        </AppText>
        <AppText variant="title" color="textInverse" align="center">
          {name.trim() || "…"}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  frame: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.dividerInverse,
  },
});
