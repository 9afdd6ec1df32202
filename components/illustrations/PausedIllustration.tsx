import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { Candle } from "./Candle";
import { SpotIllustration } from "./SpotIllustration";

/** A candle kept under a glass dome, by moonlight. */
export function PausedIllustration(): ReactElement {
  return (
    <SpotIllustration glowOpacity={0.55}>
      <Path d="M196 22a20 20 0 1 0 20 28 17 17 0 0 1-20-28Z" fill={colors.surfaceInverse} />
      <G fill={colors.text}>
        <Circle cx={44} cy={48} r={2} />
        <Circle cx={26} cy={92} r={1.4} />
        <Circle cx={72} cy={22} r={1.4} />
        <Circle cx={210} cy={96} r={1.6} />
      </G>
      <Candle x={120} y={168} scale={1.15} />
      <Path d="M76 168V96a44 44 0 0 1 88 0v72Z" fill={colors.neutralTint} stroke={colors.textMuted} strokeWidth={2} />
      <Path d="M87 124V98q0-17 13-27" fill="none" stroke={colors.text} strokeWidth={3} strokeLinecap="round" />
      <Circle cx={120} cy={45} r={7} fill={colors.primary} />
      <Rect x={64} y={167} width={112} height={13} rx={6} fill={illustrationColors.wood} />
    </SpotIllustration>
  );
}
