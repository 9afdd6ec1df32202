import type { ReactElement } from "react";
import { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import { illustrationColors } from "@/constants/colors";

import { useSvgId } from "./useSvgId";

interface GlowProps {
  cx: number;
  cy: number;
  r: number;
  opacity?: number;
}

export function Glow(circleProps: GlowProps): ReactElement {
  const gradientId = useSvgId();

  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={illustrationColors.glowCenter} stopOpacity={0.75} />
          <Stop offset={0.35} stopColor={illustrationColors.glowEdge} stopOpacity={0.22} />
          <Stop offset={1} stopColor={illustrationColors.glowEdge} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle {...circleProps} fill={`url(#${gradientId})`} />
    </>
  );
}
