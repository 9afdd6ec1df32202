import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { Candle } from "./Candle";
import { SpotIllustration } from "./SpotIllustration";
import { WineGlass } from "./WineGlass";

export function SpeechBubblesIllustration(): ReactElement {
  return (
    <SpotIllustration>
      <Path d="M46 14h56a22 22 0 0 1 0 44H28q-4 0-4-4V36a22 22 0 0 1 22-22Z" fill={illustrationColors.wine} />
      <Path d="M152 52h46a20 20 0 0 1 20 20v16q0 4-4 4h-62a20 20 0 0 1 0-40Z" fill={colors.surfaceInverse} />
      <G strokeLinecap="round">
        <Path d="M46 30h56M46 42h34" stroke={colors.text} strokeWidth={4} />
        <Path d="M160 72h.1M175 72h.1M190 72h.1" stroke={illustrationColors.wine} strokeWidth={8} />
      </G>
      <WineGlass transform="translate(72 120) scale(1.5)" />
      <Candle x={120} y={180} scale={1.15} />
      <WineGlass transform="translate(168 120) scale(1.5)" />
    </SpotIllustration>
  );
}
