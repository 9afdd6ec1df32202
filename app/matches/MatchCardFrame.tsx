import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { colors } from "@/constants/colors";
import { radii } from "@/constants/layout";

const ENTRY_DURATION_MS = 550;
const ENTRY_OFFSET_Y = 40;
const ENTRY_ROTATION_DEGREES = -2;

/** The surface of a match card. It rises into position when it mounts, unless Reduce Motion is on. */
export function MatchCardFrame({ children }: PropsWithChildren): ReactElement {
  const progress = useSharedValue(0);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateY: (1 - progress.get()) * ENTRY_OFFSET_Y },
      { rotate: `${(1 - progress.get()) * ENTRY_ROTATION_DEGREES}deg` },
    ],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: ENTRY_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return <Animated.View style={[styles.card, entryStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    overflow: "hidden",
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
