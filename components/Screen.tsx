import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type PropsWithChildren, type ReactElement, type ReactNode, useContext, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";

import { OfflineBanner } from "./OfflineBanner";
import { PullToRefresh } from "./PullToRefresh";
import { StackHeader } from "./StackHeader";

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
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);

  const isAboveTabBar = tabBarHeight !== undefined;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
  };
  const footerView = Boolean(footer) && (
    <View
      style={[styles.footer, isAboveTabBar && styles.footerAboveTabBar]}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      {footer}
    </View>
  );

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      {title === undefined ? header : <StackHeader title={title} />}
      <OfflineBanner message={offlineMessage} />
      {isScrollable ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + spacing.xxxl}
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
            style={styles.body}
            contentContainerStyle={styles.scrollContent}
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>{footerView}</KeyboardStickyView>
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
  footerAboveTabBar: { paddingBottom: spacing.xl },
});
