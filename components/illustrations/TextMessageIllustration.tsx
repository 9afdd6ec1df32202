import type { ReactElement } from "react";
import { G, Path, Rect } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { CompactIllustration } from "./CompactIllustration";
import { FLAME_PATH } from "./flamePath";

export function TextMessageIllustration(): ReactElement {
  return (
    <CompactIllustration>
      <G transform="rotate(-6 60 66)">
        <Rect x={31} y={22} width={52} height={88} rx={11} fill={colors.surfaceInverse} />
        <Rect x={35} y={26} width={44} height={80} rx={8} fill={colors.surfaceRaised} />
        <Path d={FLAME_PATH} transform="translate(42 65) scale(0.3)" fill={illustrationColors.flame} />
        <Path d="M63 34h32a11 11 0 0 1 0 22H52V45a11 11 0 0 1 11-11Z" fill={illustrationColors.wine} />
        <Path d="M67 45h.1M79 45h.1M91 45h.1" stroke={colors.text} strokeWidth={6} strokeLinecap="round" />
      </G>
    </CompactIllustration>
  );
}
