import type { PropsWithChildren, ReactElement } from "react";
import { Ellipse, Svg } from "react-native-svg";

import { illustrationColors } from "@/constants/colors";

import { Glow } from "./Glow";
import { useIllustrationWidth } from "./useIllustrationWidth";

interface SpotIllustrationProps extends PropsWithChildren {
  glowOpacity?: number;
}

/** The canvas of an empty-state drawing: 240 × 200, with a glow behind and a floor shadow at y = 180. */
export function SpotIllustration({ glowOpacity = 0.8, children }: SpotIllustrationProps): ReactElement {
  const width = useIllustrationWidth();

  return (
    <Svg viewBox="0 0 240 200" width={width} height={(width * 200) / 240} aria-hidden>
      <Glow cx={120} cy={100} r={100} opacity={glowOpacity} />
      <Ellipse cx={120} cy={182} rx={92} ry={7} fill={illustrationColors.shadow} opacity={0.6} />
      {children}
    </Svg>
  );
}
