import type { ReactElement } from "react";
import { Line, Svg } from "react-native-svg";

import { colors } from "@/constants/colors";

/** A dashed rule on `surfaceInverse`. It is drawn, because iOS does not dash a border on one side of a view. */
export function DashedLine(): ReactElement {
  return (
    <Svg width="100%" height={2} aria-hidden>
      <Line x1={0} y1={1} x2="100%" y2={1} stroke={colors.dividerInverse} strokeWidth={1.5} strokeDasharray="4 4" />
    </Svg>
  );
}
