import { Children, isValidElement, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";

import { Card } from "./Card";

/** A card of rows with a hairline between them. */
export function ListGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.dividedRow}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
});
