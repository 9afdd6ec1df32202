import type { ReactElement } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { Candle } from "./Candle";
import { Glow } from "./Glow";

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
      <Glow cx={308} cy={196} r={46} />
      <Candle x={308} y={250} scale={0.9} />
    </Svg>
  );
}
