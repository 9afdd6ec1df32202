import type { ReactElement } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { Candle } from "./Candle";
import { Glow } from "./Glow";

const SCONCE_X_POSITIONS = [38, 312];

/** A figure at a window, in place of a photo. It fills its parent. */
export function SilhouetteIllustration(): ReactElement {
  return (
    <Svg viewBox="0 0 350 360" width="100%" height="100%" preserveAspectRatio="xMidYMid slice" aria-hidden>
      <Rect width={350} height={360} fill={illustrationColors.wall} />
      <Path d="M75 360V160a100 100 0 0 1 200 0v200" fill="none" stroke={colors.primaryOutline} strokeWidth={1.5} />
      <Path d="M85 360V160a90 90 0 0 1 180 0v200Z" fill={illustrationColors.skyMiddle} />
      <G fill={colors.text}>
        <Circle cx={128} cy={112} r={1.6} />
        <Circle cx={206} cy={94} r={1.3} />
        <Circle cx={240} cy={150} r={1.8} />
        <Circle cx={106} cy={178} r={1.3} />
      </G>
      <Glow cx={175} cy={200} r={190} />
      <G fill={colors.surface}>
        <Circle cx={175} cy={176} r={40} />
        <Path d="M160 205h30v24q58 10 62 66v65H98v-65q4-56 62-66Z" />
      </G>
      {SCONCE_X_POSITIONS.map((x) => (
        <G key={x} transform={`translate(${x} 196)`}>
          <Glow cx={0} cy={-40} r={38} />
          <Path d="M-8 0h16q-1 9-6 11v8h-4v-8q-5-2-6-11Z" fill={illustrationColors.wood} />
          <Circle cy={22} r={4} fill={illustrationColors.wood} />
          <Candle x={0} y={0} scale={0.7} />
        </G>
      ))}
    </Svg>
  );
}
