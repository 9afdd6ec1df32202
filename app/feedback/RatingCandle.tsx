import type { ReactElement } from "react";
import { Path, Rect, Svg } from "react-native-svg";

import { FLAME_PATH } from "@/components/illustrations/flamePath";
import { Glow } from "@/components/illustrations/Glow";
import { colors, illustrationColors } from "@/constants/colors";

interface RatingCandleProps {
  /** A higher rating draws a taller candle. */
  rating: number;
  isLit: boolean;
}

export function RatingCandle({ rating, isLit }: RatingCandleProps): ReactElement {
  const topY = 62 - rating * 5;

  return (
    <Svg viewBox="0 0 48 80" width={48} height={80} aria-hidden>
      {isLit && <Glow cx={24} cy={topY - 13} r={24} />}
      <Path d={`M24 ${topY}v-6`} stroke={illustrationColors.wood} strokeWidth={2} strokeLinecap="round" />
      <Rect x={17} y={topY} width={14} height={77 - topY} rx={3} fill={isLit ? colors.surfaceInverse : colors.border} />
      <Rect x={9} y={74} width={30} height={5} rx={2.5} fill={isLit ? colors.primary : colors.border} />
      {isLit && (
        <Path d={FLAME_PATH} transform={`translate(11 ${topY - 27}) scale(0.26)`} fill={illustrationColors.flame} />
      )}
    </Svg>
  );
}
