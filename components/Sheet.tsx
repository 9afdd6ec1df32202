import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { PropsWithChildren, ReactElement } from "react";
import { Modal, Pressable, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";

import { AppText } from "./AppText";
import { Column } from "./Column";
import { SheetHandle } from "./SheetHandle";

interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
}

/**
 * A bottom sheet for choices and confirmations; a form with text fields is a screen.
 * The `Modal` confines screen readers to the sheet and routes Android Back to `onClose`. iOS presents one modal at a
 * time, so a flow with several steps changes the content of one sheet instead of opening a second.
 */
export function Sheet({ isOpen, onClose, title, message, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <Modal
      visible={isOpen}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
    >
      <GestureHandlerRootView style={styles.root}>
        <Pressable role="button" aria-label="Close" onPress={onClose} style={StyleSheet.absoluteFill} />
        <BottomSheet
          enablePanDownToClose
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
            <Column gap="lg" style={[styles.content, { paddingBottom: insets.bottom + spacing.screen }]}>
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
