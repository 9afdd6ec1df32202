import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { App } from "@/app/App";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { colors, illustrationColors } from "@/constants/colors";
import { radii, sizes, spacing } from "@/constants/layout";

import type { DevAdapters } from "../createDevAdapters";
import { DevPanel } from "./DevPanel";

interface AppWithDevPanelProps {
  adapters: DevAdapters;
}

/** The app, with the dev panel behind a handle at the screen's edge. */
export function AppWithDevPanel({ adapters }: AppWithDevPanelProps): ReactElement {
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  return (
    <View style={styles.page}>
      <App adapters={adapters} />
      {isPanelOpen && (
        <View style={[StyleSheet.absoluteFill, styles.page]}>
          <DevPanel adapters={adapters} onAppChange={() => setIsPanelOpen(false)} />
        </View>
      )}
      <Touchable
        aria-label="Dev panel"
        hitSlop={spacing.xs}
        onPress={() => setIsPanelOpen(!isPanelOpen)}
        style={styles.handle}
      >
        <Icon name={isPanelOpen ? "close" : "construct"} color="textInverse" size={spacing.md} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: illustrationColors.shadow },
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
