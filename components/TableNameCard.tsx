import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Column } from "./Column";

interface TableNameCardProps {
  overline: string;
  tableName: string;
}

/** The paper card that stands on a reserved table. */
export function TableNameCard({ overline, tableName }: TableNameCardProps): ReactElement {
  return (
    <Card variant="inverse" accessible style={styles.card}>
      <Column gap="xs" style={styles.frame}>
        <AppText variant="overline" color="accentInverse" align="center">
          {overline}
        </AppText>
        <AppText variant="title" color="textInverse" align="center">
          {tableName}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: "stretch", padding: spacing.sm },
  frame: { padding: spacing.screen, borderRadius: radii.field, borderWidth: 1, borderColor: colors.dividerInverse },
});
