import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { colors } from "@/constants/colors";

import { SpotIllustration } from "./SpotIllustration";
import { WineGlass } from "./WineGlass";

export function TwoGlassesIllustration(): ReactElement {
  return (
    <SpotIllustration>
      <WineGlass transform="translate(98 66) rotate(12) scale(2.8)" />
      <WineGlass transform="translate(142 66) rotate(-12) scale(2.8)" />
      <Path d="M120 48V28M102 50l-9-14M138 50l9-14" stroke={colors.primary} strokeWidth={4} strokeLinecap="round" />
    </SpotIllustration>
  );
}
