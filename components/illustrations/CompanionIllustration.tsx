import type { ReactElement } from "react";
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop, Svg } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { FLAME_PATH } from "./flamePath";
import { Glow } from "./Glow";
import { useSvgId } from "./useSvgId";

interface CompanionIllustrationProps {
  size: number;
  /** Adds a halo inside the same `size`, which makes the character smaller. */
  hasGlow?: boolean;
}

export function CompanionIllustration({ size, hasGlow = false }: CompanionIllustrationProps): ReactElement {
  const gradientId = useSvgId();

  return (
    <Svg viewBox={hasGlow ? "-30 -30 160 160" : "0 0 100 100"} width={size} height={size} aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.accent} />
          <Stop offset={0.45} stopColor={colors.primary} />
          <Stop offset={1} stopColor={illustrationColors.flameCore} />
        </LinearGradient>
      </Defs>
      {hasGlow && <Glow cx={50} cy={50} r={80} opacity={0.8} />}
      <Path d="M50 72v10" stroke={illustrationColors.wood} strokeWidth={3} />
      <Rect x={33} y={80} width={34} height={20} rx={5} fill={colors.surfaceInverse} />
      <Path d="M42 82v9M50 82v4" stroke={illustrationColors.paperShade} strokeWidth={4} strokeLinecap="round" />
      <G transform="translate(8 -3) scale(0.84)">
        <Path d={FLAME_PATH} fill={`url(#${gradientId})`} />
        <Path
          d="M35 65q4-5 8 0M57 65q4-5 8 0M44 75q6 5 12 0"
          fill="none"
          stroke={colors.surfaceRaised}
          strokeWidth={3.4}
          strokeLinecap="round"
        />
        <Circle cx={32} cy={73} r={4} fill={illustrationColors.blush} opacity={0.6} />
        <Circle cx={68} cy={73} r={4} fill={illustrationColors.blush} opacity={0.6} />
      </G>
    </Svg>
  );
}
