import type { ReactElement } from "react";
import { G, Path, Rect } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { Candle } from "./Candle";
import { SpotIllustration } from "./SpotIllustration";

export function QuillIllustration(): ReactElement {
  return (
    <SpotIllustration>
      <G transform="rotate(-4 116 180)">
        <Rect x={72} y={58} width={92} height={120} rx={8} fill={colors.surfaceInverse} />
        <Path d="M88 82h40" stroke={illustrationColors.wine} strokeWidth={7} strokeLinecap="round" />
        <Path
          d="M88 104h60M88 120h60M88 136h60M88 152h32"
          stroke={illustrationColors.paperShade}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </G>
      <Path d="M184 132q-12-54 32-86 10 54-32 86" fill={illustrationColors.blush} />
      <Path d="M180 154q6-48 26-86" fill="none" stroke={colors.text} strokeWidth={2.5} strokeLinecap="round" />
      <Path d="M171 148h18v8q11 3 11 14v10h-40v-10q0-11 11-14Z" fill={illustrationColors.wine} />
      <Candle x={44} y={180} scale={1.1} />
    </SpotIllustration>
  );
}
