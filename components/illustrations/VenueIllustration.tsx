import type { ReactElement } from "react";
import { G, Path, Rect, Svg } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";
import type { VenueType } from "@/domain/options";

const FACADE_COLORS: Record<VenueType, { wall: string; awning: string }> = {
  wineBar: { wall: colors.surfaceAccent, awning: illustrationColors.wine },
  restaurant: { wall: illustrationColors.greenDark, awning: illustrationColors.green },
  cafe: { wall: illustrationColors.woodDark, awning: colors.primary },
  cocktailBar: { wall: illustrationColors.skyMiddle, awning: illustrationColors.blush },
  pub: { wall: illustrationColors.blueDark, awning: illustrationColors.blue },
};

const WINDOW_OFFSETS = [-134, -68, 12, 124, 190];
const STRIPE_OFFSETS = Array.from({ length: 23 }, (_, index) => -124 + 16 * index);

interface VenueIllustrationProps {
  type: VenueType;
}

/** A shopfront that fills its parent. A square shows the middle third of the drawing, and a banner shows more. */
export function VenueIllustration({ type }: VenueIllustrationProps): ReactElement {
  const { wall, awning } = FACADE_COLORS[type];

  return (
    <Svg viewBox="-120 0 360 120" width="100%" height="100%" preserveAspectRatio="xMidYMid slice" aria-hidden>
      <Rect x={-120} width={360} height={120} fill={wall} />
      {WINDOW_OFFSETS.map((offset) => (
        <G key={offset} transform={`translate(${offset} 50)`}>
          <Rect width={58} height={48} rx={3} fill={illustrationColors.flame} />
          <Path d="M29 0v48" stroke={wall} strokeWidth={2} />
          <Path d="M7 36h16M15 36v12M35 36h16M43 36v12" stroke={illustrationColors.woodDark} strokeWidth={2.5} />
        </G>
      ))}
      <Path d="M80 110V66a14 14 0 0 1 28 0v44" fill={colors.background} />
      <Path d="M85 84V67a9 9 0 0 1 18 0v17" fill={colors.primary} />
      {STRIPE_OFFSETS.map((offset, index) => (
        <Path
          key={offset}
          d={`M${offset} 26h16v20a8 8 0 0 1-16 0Z`}
          fill={index % 2 === 0 ? awning : colors.surfaceInverse}
        />
      ))}
      <Rect x={34} y={11} width={52} height={8} rx={4} fill={colors.text} opacity={0.3} />
      <Rect x={-120} y={108} width={360} height={12} fill={illustrationColors.shadow} />
    </Svg>
  );
}
