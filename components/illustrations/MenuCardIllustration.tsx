import type { ReactElement } from "react";
import { G, Path, Rect } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { Candle } from "./Candle";
import { SpotIllustration } from "./SpotIllustration";
import { WineGlass } from "./WineGlass";

export function MenuCardIllustration(): ReactElement {
  return (
    <SpotIllustration>
      <Path d="M158 44l20 136h-30Z" fill={illustrationColors.paperShade} />
      <Rect x={72} y={40} width={90} height={140} rx={8} fill={colors.surfaceInverse} />
      <G fill="none" strokeLinecap="round">
        <Rect x={79} y={47} width={76} height={126} rx={4} stroke={illustrationColors.paperShade} strokeWidth={1.5} />
        <Path d="M101 67h32" stroke={illustrationColors.wine} strokeWidth={6} />
        <Path d="M89 94h32M89 121h26M89 148h35" stroke={colors.textInverseMuted} strokeWidth={4} />
        <Path d="M89 103h22M89 130h30M89 157h18" stroke={illustrationColors.paperShade} strokeWidth={3} />
        <Path d="M137 94h8M137 121h8M137 148h8" stroke={illustrationColors.wood} strokeWidth={4} />
      </G>
      <WineGlass transform="translate(46 116) scale(1.6)" />
      <Candle x={200} y={180} scale={0.9} />
    </SpotIllustration>
  );
}
