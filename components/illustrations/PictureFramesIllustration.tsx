import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { Candle } from "./Candle";
import { SpotIllustration } from "./SpotIllustration";

export function PictureFramesIllustration(): ReactElement {
  return (
    <SpotIllustration>
      <G transform="rotate(-9 80 120)">
        <Rect x={34} y={66} width={86} height={108} rx={6} fill={illustrationColors.paperShade} />
        <Rect x={41} y={73} width={72} height={80} rx={2} fill={illustrationColors.greenDark} />
        <Path d="M41 153v-22q18-20 36-4t36-10v36Z" fill={illustrationColors.green} />
        <Circle cx={62} cy={96} r={8} fill={colors.surfaceInverse} />
      </G>
      <G transform="rotate(6 140 110)">
        <Rect x={90} y={48} width={100} height={127} rx={6} fill={colors.surfaceInverse} />
        <Rect x={98} y={56} width={84} height={94} rx={2} fill={illustrationColors.skyHorizon} />
        <Circle cx={156} cy={88} r={13} fill={illustrationColors.flame} />
        <Path d="M98 150v-20l26-34 34 54Z" fill={illustrationColors.skyMiddle} />
        <Path d="m124 150 36-36 22 22v14Z" fill={illustrationColors.buildingNear} />
      </G>
      <Candle x={206} y={181} scale={0.7} />
    </SpotIllustration>
  );
}
