import type { ReactElement } from "react";
import { Circle, Path, Rect } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { SpotIllustration } from "./SpotIllustration";

export function ClosedDoorIllustration(): ReactElement {
  return (
    <SpotIllustration glowOpacity={0.6}>
      <Path d="M68 180V68a52 52 0 0 1 104 0v112Z" fill={illustrationColors.woodDark} />
      <Path d="M76 180V68a44 44 0 0 1 88 0v112Z" fill={colors.surfaceAccent} />
      <Path d="M90 64a30 30 0 0 1 60 0Z" fill={illustrationColors.flame} />
      <Path d="M120 64V32M120 64L98 42M120 64l22-22" stroke={colors.surfaceAccent} strokeWidth={3} />
      <Path d="M104 96l16-16 16 16" fill="none" stroke={illustrationColors.paperShade} strokeWidth={2} />
      <Rect x={96} y={94} width={48} height={24} rx={5} fill={colors.surfaceInverse} />
      <Path d="M108 106h24" stroke={illustrationColors.wine} strokeWidth={5} strokeLinecap="round" />
      <Rect x={90} y={140} width={60} height={28} rx={3} fill={illustrationColors.wall} />
      <Circle cx={153} cy={128} r={4} fill={colors.primary} />
      <Rect x={58} y={176} width={124} height={7} rx={3} fill={illustrationColors.wood} />
    </SpotIllustration>
  );
}
