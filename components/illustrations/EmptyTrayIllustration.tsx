import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { SpotIllustration } from "./SpotIllustration";

export function EmptyTrayIllustration(): ReactElement {
  return (
    <SpotIllustration>
      <Path d="M72 112h96l24 34H48Z" fill={illustrationColors.woodDark} />
      <Path d="M48 144h42q4 14 16 14h28q12 0 16-14h42v26q0 10-10 10H58q-10 0-10-10Z" fill={illustrationColors.wood} />
      <Circle cx={120} cy={68} r={28} fill={colors.surfaceInverse} />
      <Path
        d="M107 69l9 9 18-19"
        fill="none"
        stroke={illustrationColors.green}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M120 28V18M84 44l-8-6M156 44l8-6M78 76l-10 2M162 76l10 2"
        stroke={colors.primary}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </SpotIllustration>
  );
}
