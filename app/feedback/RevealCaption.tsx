import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { AppText } from "@/components/AppText";
import { spacing } from "@/constants/layout";

const FADE_DURATION_MS = 700;

interface RevealCaptionProps extends PropsWithChildren {
  title: string;
  message: string;
}

export function RevealCaption({ title, message, children }: RevealCaptionProps): ReactElement {
  return (
    <View aria-live="polite" style={styles.container}>
      <Animated.View key={title} entering={FadeIn.duration(FADE_DURATION_MS)} style={styles.text}>
        <AppText variant="title" align="center" role="heading">
          {title}
        </AppText>
        <AppText variant="companion" color="textMuted" align="center">
          {message}
        </AppText>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The height fits two lines of `message`, so that the frame above does not move when the text changes.
  container: { width: "100%", maxWidth: 310, minHeight: 92 },
  text: { gap: spacing.sm },
});
