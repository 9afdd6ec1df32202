import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Path, Svg } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

/** Fills the frame for a member who has no photo. */
export function NightSky(): ReactElement {
  return (
    <LinearGradient
      colors={[illustrationColors.skyTop, illustrationColors.skyMiddle, illustrationColors.skyHorizon]}
      style={StyleSheet.absoluteFill}
    >
      <Svg viewBox="0 0 200 270" width="100%" height="100%" preserveAspectRatio="xMidYMax slice">
        <Path d="M128 48a22 22 0 1 0 24 28 18 18 0 0 1-24-28Z" fill={colors.surfaceInverse} />
        <Path
          d="M52 62h.1M88 36h.1M34 116h.1M80 98h.1M118 128h.1M170 118h.1"
          stroke={colors.text}
          strokeWidth={2.4}
          strokeLinecap="round"
        />
        <Path
          d="M0 270v-84h26v-22h28v40h22v-30h30v24h20v-44h28v38h22v-16h24v94Z"
          fill={illustrationColors.buildingNear}
        />
        <Path
          d="M34 176v5M45 192v5M86 186v5M134 168v5M145 184v5M186 190v5M12 200v5"
          stroke={colors.primary}
          strokeWidth={3.5}
        />
      </Svg>
    </LinearGradient>
  );
}
