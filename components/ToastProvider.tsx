import { type PropsWithChildren, type ReactElement, useCallback, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";
import { TONE_COLORS } from "@/constants/tones";
import { ToastContext, type ToastTone } from "@/contexts/ToastContext";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

const TOAST_DURATION_MS = 3500;

/** Shows one short confirmation at a time, above every screen. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; tone: ToastTone } | null>(null);

  const showToast = useCallback((message: string, tone: ToastTone = "success") => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ message, tone });
  }, []);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Animated.View entering={FadeInUp} style={[styles.toast, { top: insets.top + spacing.xs }]}>
          <Icon
            name={toast.tone === "success" ? "checkmark-circle" : "alert-circle"}
            color={TONE_COLORS[toast.tone].inverse}
          />
          <AppText variant="chip" color="textInverse" style={styles.message}>
            {toast.message}
          </AppText>
        </Animated.View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceInverse,
    pointerEvents: "none",
  },
  message: { flex: 1 },
});
