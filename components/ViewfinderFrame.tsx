import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { colors } from "@/constants/colors";

/** Four corner marks over a camera view. */
export function ViewfinderFrame(): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg viewBox="0 0 100 100" width="100%" height="100%">
        <Path
          d="M18 32v-8q0-6 6-6h8M68 18h8q6 0 6 6v8M82 68v8q0 6-6 6h-8M32 82h-8q-6 0-6-6v-8"
          fill="none"
          stroke={colors.primary}
          strokeWidth={1.2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: "none" },
});
