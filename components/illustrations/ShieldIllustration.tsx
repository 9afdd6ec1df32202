import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { colors } from "@/constants/colors";

import { Candle } from "./Candle";
import { Glow } from "./Glow";
import { SpotIllustration } from "./SpotIllustration";

export function ShieldIllustration(): ReactElement {
  return (
    <SpotIllustration>
      <Path
        d="M120 24q26 18 58 20v48c0 42-24 68-58 84-34-16-58-42-58-84V44q32-2 58-20Z"
        fill={colors.surfaceAccent}
        stroke={colors.primary}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <Glow cx={120} cy={80} r={46} />
      <Candle x={120} y={138} scale={1.1} />
    </SpotIllustration>
  );
}
