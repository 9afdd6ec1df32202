import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { SpotIllustration } from "./SpotIllustration";
import { WineGlass } from "./WineGlass";

export function ServingTrayIllustration(): ReactElement {
  return (
    <SpotIllustration>
      <Path d="M80 44h14v30q12 8 12 24v70H68V98q0-16 12-24Z" fill={illustrationColors.green} />
      <Rect x={78} y={36} width={18} height={18} rx={3} fill={illustrationColors.wine} />
      <Rect x={68} y={110} width={38} height={36} fill={colors.surfaceInverse} />
      <Path d="M78 123h18M82 133h10" stroke={illustrationColors.wine} strokeWidth={3} strokeLinecap="round" />
      <WineGlass transform="translate(132 99) scale(1.7)" />
      <WineGlass transform="translate(170 99) scale(1.7)" />
      <Path d="M36 168h168q-4 12-18 12H54q-14 0-18-12Z" fill={colors.primary} />
    </SpotIllustration>
  );
}
