import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { CompactIllustration } from "./CompactIllustration";
import { FLAME_PATH } from "./flamePath";

export function SealedLetterIllustration(): ReactElement {
  return (
    <CompactIllustration>
      <G transform="rotate(-6 60 66)">
        <Rect x={16} y={37} width={88} height={60} rx={7} fill={colors.surfaceInverse} />
        <Path
          d="M20 41l40 31 40-31M20 93l28-30M100 93 72 63"
          fill="none"
          stroke={illustrationColors.paperShade}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Circle cx={60} cy={70} r={13} fill={illustrationColors.wine} />
        <Path d={FLAME_PATH} transform="translate(51 61) scale(0.18)" fill={illustrationColors.flame} />
      </G>
    </CompactIllustration>
  );
}
