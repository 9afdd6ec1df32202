import type { ReactElement } from "react";
import { G, Path, Rect } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { FLAME_PATH } from "./flamePath";

interface CandleProps {
  /** The centre of the base. At `scale` 1 the candle is 30 wide and 75 high. */
  x: number;
  y: number;
  scale?: number;
}

export function Candle({ x, y, scale = 1 }: CandleProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Rect x={-6} y={-40} width={12} height={36} rx={2} fill={colors.text} />
      <Rect x={-15} y={-6} width={30} height={6} rx={3} fill={colors.primary} />
      <Path d={FLAME_PATH} transform="translate(-18 -75) scale(0.36)" fill={illustrationColors.flame} />
    </G>
  );
}
