import type { ReactElement } from "react";
import { Circle, Path, Rect } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { Glow } from "../Glow";
import { WineGlass } from "../WineGlass";

const BULB_POSITIONS = [
  [22, 31],
  [62, 36],
  [102, 24],
  [258, 24],
  [298, 36],
  [338, 31],
];

export function FirstDatesScene(): ReactElement {
  return (
    <>
      <Rect width={360} height={180} fill={colors.surfaceAccent} />
      <Glow cx={180} cy={80} r={130} />
      <Path d="M-10 14q75 44 150-20M370 14q-75 44-150-20" fill="none" stroke={colors.border} strokeWidth={1.5} />
      {BULB_POSITIONS.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={4.5} fill={illustrationColors.flame} />
      ))}
      <WineGlass transform="translate(161 52) rotate(15) scale(2.5)" />
      <WineGlass transform="translate(199 52) rotate(-15) scale(2.5)" />
      <Path
        d="M180 40V24M168 40l-8-11M192 40l8-11"
        stroke={illustrationColors.flame}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
    </>
  );
}
