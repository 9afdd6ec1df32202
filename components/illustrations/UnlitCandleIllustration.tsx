import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { SpotIllustration } from "./SpotIllustration";

export function UnlitCandleIllustration(): ReactElement {
  return (
    <SpotIllustration glowOpacity={0.3}>
      <Rect x={101} y={92} width={38} height={74} rx={6} fill={colors.surfaceInverse} />
      <Path d="M72 162h96q-4 18-26 18h-44q-22 0-26-18Z" fill={colors.primary} />
      <G fill="none" strokeLinecap="round">
        <Circle cx={174} cy={156} r={12} stroke={colors.primary} strokeWidth={5} />
        <Path d="M111 95v20M121 95v9" stroke={illustrationColors.paperShade} strokeWidth={5} />
        <Path d="M120 91q0-7 3-10" stroke={illustrationColors.wood} strokeWidth={3} />
        <Path d="M124 73c12-14-16-20-4-34s10-14 4-24" stroke={colors.textMuted} strokeWidth={2.5} opacity={0.6} />
      </G>
    </SpotIllustration>
  );
}
