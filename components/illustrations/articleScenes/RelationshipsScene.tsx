import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { Glow } from "../Glow";

const CUPS = [
  { transform: "translate(0 0)", color: colors.surfaceInverse },
  { transform: "translate(360 0) scale(-1 1)", color: colors.accent },
];

export function RelationshipsScene(): ReactElement {
  return (
    <>
      <Rect width={360} height={180} fill={illustrationColors.skyMiddle} />
      <Glow cx={180} cy={84} r={130} opacity={0.9} />
      <Rect y={150} width={360} height={30} fill={illustrationColors.woodDark} />
      {CUPS.map(({ transform, color }) => (
        <G key={transform} transform={transform}>
          <Path d="M20 126V58a28 28 0 0 1 56 0v68Z" fill={illustrationColors.buildingNear} />
          <Path d="M48 30v96M20 72h56" stroke={illustrationColors.skyMiddle} strokeWidth={3} />
          <Circle cx={120} cy={120} r={10} fill="none" stroke={color} strokeWidth={5} />
          <Path d="M122 104h52v18q0 18-16 23h16v5h-52v-5h16q-16-5-16-23Z" fill={color} />
          <Path
            d="M180 90c-52-30-22-72 0-44"
            fill="none"
            stroke={illustrationColors.flame}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </G>
      ))}
    </>
  );
}
