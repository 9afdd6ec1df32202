import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { CompactIllustration } from "./CompactIllustration";
import { FLAME_PATH } from "./flamePath";

export function BirthdayCakeIllustration(): ReactElement {
  return (
    <CompactIllustration>
      <Path d={FLAME_PATH} transform="translate(48 12) scale(0.24)" fill={illustrationColors.flame} />
      <Rect x={56} y={36} width={8} height={24} rx={2} fill={colors.accent} />
      <Rect x={28} y={62} width={64} height={33} fill={illustrationColors.wine} />
      <Path
        d="M36 57h48a8 8 0 0 1 8 8v5a8 8 0 0 1-16 0 8 8 0 0 1-16 0 8 8 0 0 1-16 0 8 8 0 0 1-16 0v-5a8 8 0 0 1 8-8Z"
        fill={colors.surfaceInverse}
      />
      <Path d="M28 86h64" stroke={illustrationColors.blush} strokeWidth={3} />
      <Path d="M20 97h80M60 98v11M46 111h28" stroke={colors.primary} strokeWidth={5} strokeLinecap="round" />
    </CompactIllustration>
  );
}
