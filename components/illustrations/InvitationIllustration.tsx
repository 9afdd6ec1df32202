import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { Candle } from "./Candle";
import { FLAME_PATH } from "./flamePath";
import { SpotIllustration } from "./SpotIllustration";

export function InvitationIllustration(): ReactElement {
  return (
    <SpotIllustration>
      <Candle x={186} y={180} scale={1.6} />
      <G transform="rotate(-5 98 134)">
        <Rect x={34} y={90} width={128} height={86} rx={8} fill={colors.surfaceInverse} />
        <Path
          d="M38 95l60 46 60-46M38 171l44-41M158 171l-44-41"
          fill="none"
          stroke={illustrationColors.paperShade}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Circle cx={98} cy={139} r={16} fill={illustrationColors.wine} />
        <Path d={FLAME_PATH} transform="translate(87 128) scale(0.22)" fill={illustrationColors.flame} />
      </G>
    </SpotIllustration>
  );
}
