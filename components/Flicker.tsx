import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

const CYCLE_DURATION_MS = 1100;
const KEYFRAMES = [0, 0.3, 0.65, 1];

/** Sways its children about their base, like a flame. They stay still under Reduce Motion. */
export function Flicker({ children }: PropsWithChildren): ReactElement {
  const phase = useSharedValue(0);
  const flickerStyle = useAnimatedStyle(() => ({
    opacity: interpolate(phase.get(), KEYFRAMES, [1, 0.8, 1, 0.88]),
    transform: [
      { rotate: `${interpolate(phase.get(), KEYFRAMES, [0, -4, 3, -1])}deg` },
      { scaleY: interpolate(phase.get(), KEYFRAMES, [1, 0.95, 1.07, 0.98]) },
    ],
  }));

  useEffect(() => {
    phase.set(withRepeat(withTiming(1, { duration: CYCLE_DURATION_MS }), -1, true));
  }, [phase]);

  return <Animated.View style={[styles.container, flickerStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  container: { transformOrigin: "bottom" },
});
