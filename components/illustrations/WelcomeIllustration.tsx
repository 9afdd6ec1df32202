import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ClipPath, Defs, G, Path, Rect, Svg } from "react-native-svg";

import { colors } from "@/constants/colors";

import { NightSkyline } from "./NightSkyline";
import { TableForTwo } from "./TableForTwo";
import { useSvgId } from "./useSvgId";

const WINDOW_PATH = "M80 372V190a115 115 0 0 1 230 0v182Z";

const BRICK_POSITIONS = [
  { x: 8, y: 90 },
  { x: 30, y: 106 },
  { x: 334, y: 120 },
  { x: 350, y: 136 },
  { x: 4, y: 232 },
  { x: 22, y: 248 },
  { x: 340, y: 262 },
];

/** A table by a window at night. It fills its parent and stands on the parent's bottom edge. */
export function WelcomeIllustration(): ReactElement {
  const clipPathId = useSvgId();

  return (
    <Svg
      viewBox="0 52 390 458"
      preserveAspectRatio="xMidYMax meet"
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
      aria-hidden
    >
      <Defs>
        <ClipPath id={clipPathId}>
          <Path d={WINDOW_PATH} />
        </ClipPath>
      </Defs>
      {BRICK_POSITIONS.map((position) => (
        <Rect key={position.y} {...position} width={38} height={12} rx={3} fill={colors.text} opacity={0.05} />
      ))}
      <G clipPath={`url(#${clipPathId})`}>
        <NightSkyline />
      </G>
      <Path d={`${WINDOW_PATH}M195 75v115M80 190h230`} fill="none" stroke={colors.surface} strokeWidth={6} />
      <Path d="M70 372V190a125 125 0 0 1 250 0v182" fill="none" stroke={colors.primaryOutline} strokeWidth={1.5} />
      <TableForTwo />
    </Svg>
  );
}
