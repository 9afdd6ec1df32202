import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";

export function SheetHandle(): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.indicator} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", paddingTop: spacing.md, paddingBottom: spacing.lg },
  indicator: { width: 40, height: 4, borderRadius: radii.full, backgroundColor: colors.border },
});
