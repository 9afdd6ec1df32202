import type { ReactElement } from "react";
import { type DimensionValue, StyleSheet } from "react-native";
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { Path, Svg } from "react-native-svg";

import { illustrationColors } from "@/constants/colors";

const RISE_DISTANCE = 56;

export interface Spark {
  left: DimensionValue;
  top: DimensionValue;
  size: number;
  /** The `progress` at which the spark appears. */
  startProgress: number;
}

interface RevealSparkProps extends Spark {
  progress: SharedValue<number>;
}

export function RevealSpark({ left, top, size, startProgress, progress }: RevealSparkProps): ReactElement {
  const riseStyle = useAnimatedStyle(() => {
    const sparkProgress = interpolate(progress.get(), [startProgress, 1], [0, 1], "clamp");
    return {
      opacity: sparkProgress,
      transform: [
        { translateY: (1 - sparkProgress) * RISE_DISTANCE },
        { scale: interpolate(sparkProgress, [0, 0.7, 1], [0.2, 1.3, 1]) },
      ],
    };
  });

  return (
    <Animated.View style={[styles.spark, { left, top }, riseStyle]}>
      <Svg viewBox="0 0 20 20" width={size} height={size}>
        <Path d="M10 0q1.5 8.5 10 10-8.5 1.5-10 10Q8.5 11.5 0 10q8.5-1.5 10-10Z" fill={illustrationColors.flame} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  spark: { position: "absolute" },
});
