import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { Candle } from "./Candle";
import { SpotIllustration } from "./SpotIllustration";

export function TableClockIllustration(): ReactElement {
  return (
    <SpotIllustration>
      <Path d="M50 170v-56a52 52 0 0 1 104 0v56Z" fill={illustrationColors.wood} />
      <Rect x={40} y={167} width={124} height={13} rx={6} fill={illustrationColors.woodDark} />
      <Circle cx={102} cy={115} r={39} fill={colors.surfaceInverse} stroke={colors.primary} strokeWidth={4} />
      <G fill="none" strokeLinecap="round">
        <Path d="M102 83v5M102 142v5M70 115h5M129 115h5" stroke={colors.textInverseMuted} strokeWidth={2.5} />
        <Path d="M102 94v21l-10 15" stroke={colors.textInverse} strokeWidth={4} />
      </G>
      <Circle cx={102} cy={115} r={4} fill={illustrationColors.wine} />
      <Candle x={190} y={180} scale={1.2} />
    </SpotIllustration>
  );
}
