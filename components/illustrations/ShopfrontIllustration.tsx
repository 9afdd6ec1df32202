import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { Candle } from "./Candle";
import { SpotIllustration } from "./SpotIllustration";

const STRIPE_OFFSETS = [43, 65, 87, 109, 131, 153, 175];

export function ShopfrontIllustration(): ReactElement {
  return (
    <SpotIllustration>
      <Rect x={50} y={42} width={140} height={138} rx={6} fill={colors.surfaceAccent} />
      <Rect x={92} y={50} width={56} height={7} rx={3.5} fill={colors.text} opacity={0.3} />
      <Rect x={62} y={106} width={66} height={54} rx={4} fill={colors.background} />
      <Path d="M140 180v-54a19 19 0 0 1 38 0v54Z" fill={illustrationColors.wood} />
      <Path d="M147 142v-15a12 12 0 0 1 24 0v15Z" fill={illustrationColors.flame} />
      {STRIPE_OFFSETS.map((offset, index) => (
        <Path
          key={offset}
          d={`M${offset} 64h22v22a11 11 0 0 1-22 0Z`}
          fill={index % 2 === 0 ? illustrationColors.wine : colors.surfaceInverse}
        />
      ))}
      <Candle x={95} y={160} scale={0.6} />
    </SpotIllustration>
  );
}
