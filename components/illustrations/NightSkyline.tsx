import type { ReactElement } from "react";
import { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { colors, illustrationColors } from "@/constants/colors";

import { useSvgId } from "./useSvgId";

const MOON_PATH = "M250 122a19 19 0 1 0 17 28 16 16 0 0 1-17-28";
const STARS_PATH = "M130 140h.1M160 108h.1M175 160h.1M222 104h.1M110 176h.1M284 172h.1";
const FAR_BUILDINGS_PATH = "M110 214h30v158h-30ZM164 232h36v140h-36ZM222 200h30v172h-30ZM282 226h32v146h-32Z";
const NEAR_BUILDINGS_PATH = "M78 250h34v122H78ZM138 262h28v110h-28ZM198 270h26v102h-26ZM250 244h34v128h-34Z";
const LIT_WINDOWS_PATH = [
  "M87 262v6M98 278v6M98 294v6M87 326v6M130 226v6M119 258v6M119 274v6M130 290v6",
  "M147 274v6M147 290v6M158 306v6M158 322v6M184 244v6M184 260v6M173 292v6M173 308v6",
  "M207 298v6M207 314v6M218 330v6M218 346v6M231 212v6M242 228v6M242 244v6M231 276v6",
  "M270 256v6M259 288v6M259 304v6M270 320v6M291 238v6M291 254v6M302 270v6M302 286v6",
].join("");

/** A city at dusk that fills x = 80 to 310 and y = 75 to 372. */
export function NightSkyline(): ReactElement {
  const gradientId = useSvgId();

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={illustrationColors.skyTop} />
          <Stop offset={0.5} stopColor={illustrationColors.skyMiddle} />
          <Stop offset={0.8} stopColor={illustrationColors.skyHorizon} />
        </LinearGradient>
      </Defs>
      <Rect x={80} y={75} width={230} height={297} fill={`url(#${gradientId})`} />
      <Path d={MOON_PATH} fill={colors.text} />
      <Path d={STARS_PATH} stroke={colors.text} strokeWidth={2.6} strokeLinecap="round" />
      <Path d={FAR_BUILDINGS_PATH} fill={illustrationColors.buildingFar} />
      <Path d={NEAR_BUILDINGS_PATH} fill={illustrationColors.buildingNear} />
      <Path d={LIT_WINDOWS_PATH} stroke={colors.primary} strokeWidth={4} opacity={0.75} />
    </>
  );
}
