import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { AppText } from "@/components/AppText";
import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";
import { TONE_COLORS } from "@/constants/tones";
import type { DatePhase } from "@/domain/datePhase";
import { playSuccessHaptic } from "@/services/haptics";

import { DATE_PHASE_BADGES } from "../phaseBadges";

const INITIAL_SCALE = 2.4;
const STAMP_DURATION_MS = 260;

interface TicketStampProps {
  phase: DatePhase;
}

/** The date's status. It is stamped onto the ticket when the venue confirms. */
export function TicketStamp({ phase }: TicketStampProps): ReactElement {
  const { label, tone } = DATE_PHASE_BADGES[phase];
  const colorName = TONE_COLORS[tone].inverse;
  const previousPhaseRef = useRef(phase);
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 / scale.get(),
    transform: [{ rotate: "-6deg" }, { scale: scale.get() }],
  }));

  useEffect(() => {
    if (previousPhaseRef.current === "held" && phase === "confirmed") {
      playSuccessHaptic();
      scale.set(INITIAL_SCALE);
      scale.set(withTiming(1, { duration: STAMP_DURATION_MS, easing: Easing.in(Easing.cubic) }));
    }
    previousPhaseRef.current = phase;
  }, [phase, scale]);

  return (
    <Animated.View style={[styles.stamp, { borderColor: colors[colorName] }, animatedStyle]}>
      <AppText variant="overline" color={colorName} aria-live="polite">
        {label}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stamp: { paddingHorizontal: spacing.md, paddingVertical: 6, borderRadius: radii.small, borderWidth: 2 },
});
