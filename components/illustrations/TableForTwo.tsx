import type { ReactElement } from "react";
import { Ellipse, G, Path, Rect } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { Candle } from "./Candle";
import { Glow } from "./Glow";
import { WineGlass } from "./WineGlass";

const CHAIR_TRANSFORMS = ["translate(0 0)", "translate(390 0) scale(-1 1)"];

/** A laid table with two chairs, centred on x = 195 and standing on y = 492. */
export function TableForTwo(): ReactElement {
  return (
    <>
      <Glow cx={195} cy={312} r={130} />
      <Ellipse cx={195} cy={492} rx={165} ry={10} fill={illustrationColors.shadow} opacity={0.6} />
      {CHAIR_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform}>
          <Path
            d="M50 322q-4 50 8 90l-9 78M58 412h54l6 78M55 452q30-14 60 0M51 338q18 30 7 66"
            fill="none"
            stroke={illustrationColors.wood}
            strokeWidth={5}
            strokeLinecap="round"
          />
          <Rect x={53} y={401} width={64} height={12} rx={6} fill={illustrationColors.wine} />
        </G>
      ))}
      <Path
        d="M195 410v74M168 490q27-14 54 0"
        fill="none"
        stroke={illustrationColors.wood}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path
        d="M130 366h130q6 0 7 6l6 50q-20 10-39 2-20 9-39 1-19 8-39-1-19 8-39-2l6-50q1-6 7-6"
        fill={colors.surfaceInverse}
      />
      <Path
        d="M158 380l-2 42M195 382v41M232 380l2 42"
        stroke={illustrationColors.paperShade}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <WineGlass transform="translate(152 326)" />
      <WineGlass transform="translate(238 326)" />
      <Candle x={195} y={366} />
    </>
  );
}
