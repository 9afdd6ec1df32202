import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CompanionIllustration } from "@/components/illustrations/CompanionIllustration";
import { LoadingRegion } from "@/components/LoadingRegion";
import { sizes } from "@/constants/layout";

/** Continues the splash screen while the session and the account load. */
export function LaunchIndicator(): ReactElement {
  return (
    <View style={styles.screen}>
      <LoadingRegion>
        <CompanionIllustration size={sizes.illustration} hasGlow />
      </LoadingRegion>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center", justifyContent: "center" },
});
