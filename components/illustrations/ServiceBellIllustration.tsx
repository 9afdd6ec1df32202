import type { ReactElement } from "react";
import { G, Path, Rect } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { Candle } from "./Candle";
import { SpotIllustration } from "./SpotIllustration";

export function ServiceBellIllustration(): ReactElement {
  return (
    <SpotIllustration>
      <Path d="M48 164a52 52 0 0 1 104 0Z" fill={colors.primary} />
      <Rect x={38} y={167} width={124} height={13} rx={6} fill={illustrationColors.wood} />
      <G fill="none" strokeLinecap="round" strokeWidth={5}>
        <Path d="M100 110v-12M90 97h20" stroke={colors.surfaceInverse} />
        <Path d="M64 150q6-18 24-24" stroke={illustrationColors.flameCore} />
      </G>
      <Candle x={188} y={180} scale={1.2} />
    </SpotIllustration>
  );
}
