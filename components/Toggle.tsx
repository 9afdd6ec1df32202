import { type ReactElement, useState } from "react";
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
  /** Set while the change is being saved. The toggle shows the requested value and ignores taps. */
  isPending?: boolean;
  isDisabled?: boolean;
}

export function Toggle({ label, isOn, onChange, isPending = false, isDisabled = false }: ToggleProps): ReactElement {
  const [isRequestedOn, setIsRequestedOn] = useState(isOn);
  const isShownOn = isPending ? isRequestedOn : isOn;
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isShownOn ? THUMB_TRAVEL : 0, { duration: TRANSITION_MS }) }],
  }));

  function handlePress(): void {
    playSelectionHaptic();
    setIsRequestedOn(!isOn);
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isShownOn}
      disabled={isDisabled || isPending}
      onPress={handlePress}
      style={[styles.touchTarget, isDisabled && styles.disabled]}
    >
      <View style={[styles.track, isShownOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, isShownOn && styles.thumbOn, thumbPosition]} />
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
