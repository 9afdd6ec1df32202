import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { colors } from "@/constants/colors";
import { radii, sizes } from "@/constants/layout";
import { playSelectionHaptic } from "@/services/haptics";

import { Touchable } from "./Touchable";

const THUMB_TRAVEL = 20;
const TRANSITION_MS = 150;

interface ToggleProps {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Toggle({ label, isOn, onChange, isDisabled = false }: ToggleProps): ReactElement {
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TRANSITION_MS }) }],
  }));

  function handlePress(): void {
    playSelectionHaptic();
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.touchTarget, isDisabled && styles.disabled]}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: "center" },
  disabled: { opacity: 0.5 },
  track: { width: 50, padding: 3, borderRadius: radii.full, borderWidth: 1, borderColor: colors.border },
  trackOn: { backgroundColor: colors.accent, borderColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radii.full, backgroundColor: colors.textMuted },
  thumbOn: { backgroundColor: colors.textInverse },
});
