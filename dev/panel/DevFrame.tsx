import { type PropsWithChildren, type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { colors, illustrationColors } from "@/constants/colors";
import { radii, sizes, spacing } from "@/constants/layout";

import type { DevAdapters } from "../createDevAdapters";
import { DevPanel } from "./DevPanel";

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const PANEL_WIDTH = 360;

interface DevFrameProps extends PropsWithChildren {
  adapters: DevAdapters;
}

/** Puts the dev panel beside the app in a wide window, and behind a handle at the edge on a phone. */
export function DevFrame({ adapters, children }: DevFrameProps): ReactElement {
  const isWide = useWindowDimensions().width >= PHONE_WIDTH + PANEL_WIDTH;
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  return (
    <View style={[styles.frame, isWide && styles.wideFrame]}>
      <View style={isWide ? styles.phone : styles.frame}>{children}</View>
      {(isWide || isPanelOpen) && (
        <View style={isWide ? styles.sidePanel : [StyleSheet.absoluteFill, styles.frame]}>
          <DevPanel adapters={adapters} onAppChange={() => setIsPanelOpen(false)} />
        </View>
      )}
      {!isWide && (
        <Touchable
          aria-label="Dev panel"
          hitSlop={spacing.xs}
          onPress={() => setIsPanelOpen(!isPanelOpen)}
          style={styles.handle}
        >
          <Icon name={isPanelOpen ? "close" : "construct"} color="textInverse" size={spacing.md} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: illustrationColors.shadow },
  wideFrame: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
  phone: { width: PHONE_WIDTH, height: "100%", maxHeight: PHONE_HEIGHT, overflow: "hidden", borderRadius: radii.sheet },
  sidePanel: { width: PANEL_WIDTH, height: "100%", maxHeight: PHONE_HEIGHT },
  handle: {
    position: "absolute",
    top: "40%",
    right: 0,
    width: spacing.lg,
    height: sizes.button,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: radii.small,
    borderBottomLeftRadius: radii.small,
    backgroundColor: colors.success,
  },
});
