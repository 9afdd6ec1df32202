import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { Path, Rect, Svg } from "react-native-svg";

import { Flicker } from "@/components/Flicker";
import { FLAME_PATH } from "@/components/illustrations/flamePath";
import { Glow } from "@/components/illustrations/Glow";
import { WineGlass } from "@/components/illustrations/WineGlass";
import { colors, illustrationColors } from "@/constants/colors";

const FULLY_LIT_PROGRESS = 0.12;

interface RevealCandleProps {
  progress: SharedValue<number>;
  scale: number;
}

/** A candle between two glasses. Its flame lights at the start of the reveal. */
export function RevealCandle({ progress, scale }: RevealCandleProps): ReactElement {
  const flameStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, FULLY_LIT_PROGRESS], [0, 1], "clamp"),
    transform: [{ scale: interpolate(progress.get(), [0, FULLY_LIT_PROGRESS], [0.3, 1], "clamp") }],
  }));

  return (
    <View style={[styles.container, { transform: [{ scale }] }]}>
      <Svg viewBox="0 0 130 52" width={130} height={52}>
        <WineGlass transform="translate(22 3) scale(1.2)" />
        <WineGlass transform="translate(108 3) scale(1.2)" />
        <Path d="M65 8V2" stroke={illustrationColors.wood} strokeWidth={2} strokeLinecap="round" />
        <Rect x={58} y={7} width={14} height={41} rx={3} fill={colors.surfaceInverse} />
        <Rect x={48} y={45} width={34} height={7} rx={3.5} fill={colors.primary} />
      </Svg>
      <Animated.View style={[styles.light, flameStyle]}>
        <Svg viewBox="0 0 130 130" width={130} height={130} style={StyleSheet.absoluteFill}>
          <Glow cx={65} cy={65} r={65} />
        </Svg>
        <Flicker>
          <Svg viewBox="0 0 100 92" width={36} height={33}>
            <Path d={FLAME_PATH} fill={illustrationColors.flame} />
          </Svg>
        </Flicker>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", bottom: 0, alignSelf: "center", transformOrigin: "bottom" },
  light: { position: "absolute", bottom: 0, width: 130, height: 130, alignItems: "center", justifyContent: "center" },
});
