import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useIsFocused } from "@react-navigation/native";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { Keyboard, Modal, Pressable, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";

import { AppText } from "./AppText";
import { Column } from "./Column";
import { SheetHandle } from "./SheetHandle";

interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  /** Set while an action that the sheet started is running. The user cannot close the sheet, so they see its result. */
  isPending?: boolean;
}

/**
 * A bottom sheet for choices and confirmations; a form with text fields is a screen.
 * The `Modal` confines screen readers to the sheet and routes Android Back to `onClose`. iOS presents one modal at a
 * time, so a flow with several steps changes the content of one sheet instead of opening a second.
 */
export function Sheet({ isOpen, onClose, title, message, isPending = false, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const contentGap = useIsShortScreen() ? "md" : "lg";
  // A modal would stay above a screen that opens meanwhile, as after a tap on a notification.
  const isVisible = useIsFocused() && isOpen;

  // An open keyboard would cover the sheet.
  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  function requestClose(): void {
    if (!isPending) {
      onClose();
    }
  }

  return (
    <Modal
      visible={isVisible}
      onRequestClose={requestClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
    >
      <GestureHandlerRootView onAccessibilityEscape={requestClose} style={styles.root}>
        <Pressable role="button" aria-label="Close" onPress={requestClose} style={StyleSheet.absoluteFill} />
        <BottomSheet
          enablePanDownToClose={!isPending}
          onClose={onClose}
          topInset={insets.top + spacing.xl}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={SheetHandle}
          backgroundComponent={null}
          style={styles.sheet}
        >
          <BottomSheetScrollView>
            <Column gap={contentGap} style={[styles.content, { paddingBottom: insets.bottom + spacing.screen }]}>
              <Column gap="sm">
                <AppText variant="heading" role="heading">
                  {title}
                </AppText>
                {message !== undefined && <AppText color="textMuted">{message}</AppText>}
              </Column>
              {children}
            </Column>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.scrim },
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, backgroundColor: colors.surface },
  content: { paddingHorizontal: spacing.screen },
});
