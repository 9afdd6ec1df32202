import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Button } from "@/components/Button";
import { ErrorState } from "@/components/ErrorState";
import { CompanionIllustration } from "@/components/illustrations/CompanionIllustration";
import { LoadingRegion } from "@/components/LoadingRegion";
import { colors } from "@/constants/colors";
import { sizes, spacing } from "@/constants/layout";
import type { ActionError } from "@/domain/ActionError";
import { useSignOut } from "@/hooks/useSignOut";

interface LaunchScreenProps {
  error: ActionError | null;
  onRetry: () => void;
}

/** Continues the splash screen while the account loads. */
export function LaunchScreen({ error, onRetry }: LaunchScreenProps): ReactElement {
  const signOut = useSignOut();

  if (error !== null) {
    return (
      <SafeAreaView style={styles.screen}>
        <ErrorState error={error} onRetry={onRetry} />
        <Button label="Sign out" variant="text" onPress={signOut} />
      </SafeAreaView>
    );
  }
  return (
    <View style={[styles.screen, styles.centered]}>
      <LoadingRegion>
        <CompanionIllustration size={sizes.illustration} hasGlow />
      </LoadingRegion>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: spacing.screen, backgroundColor: colors.background },
  centered: { alignItems: "center", justifyContent: "center" },
});
