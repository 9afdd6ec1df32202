import type { ReactElement } from "react";
import { Circle, Path, Rect } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { Glow } from "../Glow";

const RAY_ANGLES = [-72, -48, -24, 0, 24, 48, 72];

export function ConfidenceScene(): ReactElement {
  return (
    <>
      <Rect width={360} height={180} fill={illustrationColors.skyHorizon} />
      <Glow cx={180} cy={116} r={170} />
      <Circle cx={180} cy={116} r={42} fill={illustrationColors.flame} />
      {RAY_ANGLES.map((angle) => (
        <Path
          key={angle}
          d="M180 60V42"
          transform={`rotate(${angle} 180 116)`}
          stroke={illustrationColors.flame}
          strokeWidth={4}
          strokeLinecap="round"
        />
      ))}
      <Path
        d="M48 52q7-7 13 0 6-7 13 0M286 38q6-6 11 0 5-6 11 0M308 60q4-4 8 0 4-4 8 0"
        fill="none"
        stroke={colors.surfaceRaised}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Path d="M0 112q70-26 160 18t200-24v74H0Z" fill={colors.surfaceAccent} />
      <Path d="M0 156q90-24 180 0t180-14v38H0Z" fill={colors.surfaceRaised} />
    </>
  );
}
