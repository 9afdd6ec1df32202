import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { Glow } from "../Glow";

export function SafetyScene(): ReactElement {
  return (
    <>
      <Rect width={360} height={180} fill={illustrationColors.blueDark} />
      <Path d="M300 22a17 17 0 1 0 19 23 15 15 0 0 1-19-23" fill={colors.surfaceInverse} />
      <Path d="M36 30h.1M84 48h.1M118 22h.1M244 34h.1" stroke={colors.text} strokeWidth={3} strokeLinecap="round" />
      <Path
        d="M0 180V92h38v22h22V78h40v44h44v58M218 180v-62h34V92h40v28h26V84h42v96"
        fill={illustrationColors.buildingFar}
      />
      <Path
        d="M14 106v8M72 92v8M88 116v8M120 136v8M234 132v8M266 106v8M332 98v8M346 124v8"
        stroke={colors.primary}
        strokeWidth={5}
      />
      <Glow cx={180} cy={62} r={105} />
      <Path d="M161 46h38l-8 38h-22Z" fill={illustrationColors.flame} />
      <Path
        d="M155 47l25-21 25 21ZM166 83h28v6h-11v62h5l4 19h168v10H0v-10h168l4-19h5V89h-11ZM179 20h2v64h-2Z"
        fill={illustrationColors.skyTop}
      />
    </>
  );
}
