import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { Card } from "@/components/Card";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";

const TOOTH_COUNT = 22;
const EDGE_PATH = `M0 0${"l1 1l1-1".repeat(TOOTH_COUNT)}Z`;

/** A paper card with a serrated bottom edge. */
export function ReceiptPaper({ children }: PropsWithChildren): ReactElement {
  return (
    <View>
      <Card variant="inverse" style={styles.card}>
        {children}
      </Card>
      <Svg
        width="100%"
        height={spacing.sm}
        viewBox={`0 0 ${TOOTH_COUNT * 2} 1`}
        preserveAspectRatio="none"
        style={styles.edge}
        aria-hidden
      >
        <Path d={EDGE_PATH} fill={colors.surfaceInverse} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  // The overlap hides the seam that pixel rounding can leave.
  edge: { marginTop: -1 },
});
