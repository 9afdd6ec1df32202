import { type ReactElement, useEffect } from "react";
import type { DimensionValue } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import { colors } from "@/constants/colors";
import { radii } from "@/constants/layout";

const PULSE_DURATION_MS = 900;
const MIN_OPACITY = 0.45;

interface SkeletonProps {
  height: DimensionValue;
  width?: DimensionValue;
  radius?: keyof typeof radii;
}

/** A pulsing placeholder for content that is loading. */
export function Skeleton({ height, width = "100%", radius = "small" }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ height, width, borderRadius: radii[radius], backgroundColor: colors.divider }, pulseStyle]}
    />
  );
}
