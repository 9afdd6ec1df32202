import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

interface WineGlassProps {
  /** Positions a glass that is 16 wide and 40 high, with its origin at the centre of the rim. */
  transform: string;
}

export function WineGlass({ transform }: WineGlassProps): ReactElement {
  return (
    <G transform={transform}>
      <Path d="M-8 12h16c0 12-16 12-16 0" fill={illustrationColors.wine} />
      <Path
        d="M-7 0h14c7 28-21 28-14 0M0 22v17M-7 40H7"
        fill="none"
        stroke={colors.text}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </G>
  );
}
