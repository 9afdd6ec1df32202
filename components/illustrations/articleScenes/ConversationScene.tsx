import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { Glow } from "../Glow";

const DOT_OFFSETS = [188, 208, 228];

export function ConversationScene(): ReactElement {
  return (
    <>
      <Rect width={360} height={180} fill={illustrationColors.greenDark} />
      <Glow cx={180} cy={90} r={130} opacity={0.8} />
      <G fill={illustrationColors.green} opacity={0.45}>
        <Path d="M30 180Q-6 130 14 84q34 40 16 96M34 180q2-52 44-70-2 52-44 70" />
        <Path d="M332 180q36-44 20-96-36 40-20 96M328 180q-4-42-42-56 4 44 42 56" />
      </G>
      <Path d="M130 34h62a24 24 0 0 1 0 56h-52l-24 16 4-18a28 28 0 0 1 10-54" fill={colors.surfaceInverse} />
      <Path d="M130 54h60M130 70h38" stroke={illustrationColors.wood} strokeWidth={5} strokeLinecap="round" />
      <Path d="M184 84h48a24 24 0 0 1 10 46l4 16-22-14h-40a24 24 0 0 1 0-48" fill={colors.primary} />
      {DOT_OFFSETS.map((x) => (
        <Circle key={x} cx={x} cy={108} r={5} fill={illustrationColors.greenDark} />
      ))}
    </>
  );
}
