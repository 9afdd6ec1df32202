import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { Candle } from "./Candle";
import { SpotIllustration } from "./SpotIllustration";

export function OpenerCardsIllustration(): ReactElement {
  return (
    <SpotIllustration>
      <Rect
        x={72}
        y={56}
        width={80}
        height={112}
        rx={12}
        fill={illustrationColors.wine}
        transform="rotate(-20 112 180)"
      />
      <Rect x={72} y={56} width={80} height={112} rx={12} fill={colors.primary} transform="rotate(17 112 180)" />
      <Rect x={70} y={58} width={84} height={122} rx={12} fill={colors.surfaceInverse} />
      <G fill="none" strokeLinecap="round">
        <Path d="M99 90c0-17 27-17 27-1 0 11-14 10-14 22" stroke={colors.accentInverse} strokeWidth={6} />
        <Path d="M88 146h48M97 159h30" stroke={illustrationColors.paperShade} strokeWidth={5} />
      </G>
      <Circle cx={112} cy={125} r={4} fill={colors.accentInverse} />
      <Candle x={196} y={181} scale={0.85} />
    </SpotIllustration>
  );
}
