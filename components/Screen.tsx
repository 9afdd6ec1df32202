import { TabBarLayoutContext } from "@react-navigation/bottom-tabs";
import { useScrollToTop } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { type PropsWithChildren, type ReactElement, type ReactNode, useContext, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";

import { OfflineBanner } from "./OfflineBanner";
import { PullToRefresh } from "./PullToRefresh";
import { StackHeader } from "./StackHeader";

const FADE_COLORS = [`${colors.background}00`, colors.background] as const;

interface ScreenProps extends PropsWithChildren {
  /** Shorthand for `header={<StackHeader title={title} />}`. */
  title?: string;
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. Holds the main button. */
  footer?: ReactNode;
  /** Set to false if the content is a list or fills the screen. It then gets no padding. */
  isScrollable?: boolean;
  onRefresh?: () => void;
  offlineMessage?: string;
}

/** The frame of every screen. It owns the safe area, the keyboard, scrolling and the offline banner. */
export function Screen({
  title,
  header,
  footer,
  isScrollable = true,
  onRefresh,
  offlineMessage,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(TabBarLayoutContext)?.height;
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollViewRef);

  const isAboveTabBar = tabBarHeight !== undefined;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
  };
  const footerView = Boolean(footer) && (
    <View style={[styles.footer, isAboveTabBar && styles.footerAboveTabBar]}>{footer}</View>
  );

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      {title === undefined ? header : <StackHeader title={title} />}
      <OfflineBanner message={offlineMessage} />
      {isScrollable ? (
        <>
          <KeyboardAwareScrollView
            ref={scrollViewRef}
            // Keeps the focused field, and the error or hint below it, clear of the footer.
            bottomOffset={footerHeight + spacing.xxxl}
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
            style={styles.body}
            contentContainerStyle={styles.scrollContent}
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView
            offset={{ opened: tabBarHeight ?? insets.bottom }}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footerView && <LinearGradient colors={FADE_COLORS} style={styles.footerFade} />}
            {footerView}
          </KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.body}>
          <View style={styles.body}>{children}</View>
          {footerView}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    backgroundColor: colors.background,
  },
  footerFade: { position: "absolute", top: -spacing.lg, right: 0, left: 0, height: spacing.lg, pointerEvents: "none" },
  footerAboveTabBar: { paddingBottom: spacing.xl },
});
