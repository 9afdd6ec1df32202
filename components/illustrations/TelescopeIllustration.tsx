import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { Candle } from "./Candle";
import { SpotIllustration } from "./SpotIllustration";

const STAR_PATH = "M0-10Q1-1 10 0 1 1 0 10-1 1-10 0-1-1 0-10Z";

export function TelescopeIllustration(): ReactElement {
  return (
    <SpotIllustration>
      <Path d={STAR_PATH} transform="translate(208 30) scale(1.3)" fill={illustrationColors.flame} />
      <Path d={STAR_PATH} transform="translate(60 38) scale(0.7)" fill={colors.accent} />
      <G fill={colors.text}>
        <Circle cx={104} cy={22} r={1.6} />
        <Circle cx={28} cy={78} r={1.4} />
        <Circle cx={216} cy={84} r={1.6} />
      </G>
      <Path
        d="M112 106 82 178M112 106l30 72M112 106v66"
        stroke={illustrationColors.wood}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <G transform="rotate(-28 112 88)">
        <Rect x={44} y={82} width={22} height={12} rx={3} fill={colors.primary} />
        <Rect x={62} y={77} width={44} height={22} rx={4} fill={colors.surfaceInverse} />
        <Rect x={100} y={73} width={68} height={30} rx={4} fill={illustrationColors.wine} />
        <Rect x={164} y={69} width={13} height={38} rx={4} fill={colors.primary} />
      </G>
      <Circle cx={112} cy={106} r={8} fill={colors.primary} />
      <Candle x={184} y={180} scale={0.75} />
    </SpotIllustration>
  );
}
