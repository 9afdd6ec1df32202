import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { Candle } from "./Candle";
import { SpotIllustration } from "./SpotIllustration";

export function MemoryBookIllustration(): ReactElement {
  return (
    <SpotIllustration>
      <Candle x={120} y={118} scale={1.25} />
      <Path d="M38 104h164v72h-70q-12 8-24 0H38Z" fill={illustrationColors.wine} />
      <Path d="M120 104q-32-18-74-8v72q42-8 74 6 32-14 74-6V96q-42-10-74 8Z" fill={colors.surfaceInverse} />
      <Path
        d="M120 106v66M60 114q24-4 46 5M60 130q24-4 46 5M60 146q16-3 30 0M134 119q22-9 46-5M134 135q22-9 46-5"
        fill="none"
        stroke={illustrationColors.paperShade}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path d="M160 166h14v26l-7-6-7 6Z" fill={colors.primary} />
    </SpotIllustration>
  );
}
