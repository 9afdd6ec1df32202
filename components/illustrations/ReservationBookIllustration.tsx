import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { Candle } from "./Candle";
import { SpotIllustration } from "./SpotIllustration";

export function ReservationBookIllustration(): ReactElement {
  return (
    <SpotIllustration>
      <Path d="M26 90h148v84q0 6-6 6H32q-6 0-6-6Z" fill={illustrationColors.wood} />
      <Path d="M100 88q-30-16-66-8v88q36-8 66 6Z" fill={colors.surfaceInverse} />
      <Path d="M100 88q30-16 66-8v88q-36-8-66 6Z" fill={illustrationColors.paperShade} />
      <G fill="none" stroke={colors.textInverseMuted} strokeLinecap="round" strokeWidth={2.5} opacity={0.55}>
        <Path d="M46 101q22-3 42 5M46 118q22-3 42 5M46 135q14-2 26 0" />
        <Path d="M112 106q20-8 42-5M112 123q20-8 42-5M112 140q20-8 42-5" />
      </G>
      <Path d="M134 78h13v38l-6.5-6-6.5 6Z" fill={illustrationColors.wine} />
      <Candle x={198} y={180} scale={1.3} />
    </SpotIllustration>
  );
}
