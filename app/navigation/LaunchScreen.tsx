import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Button } from "@/components/Button";
import { ErrorState } from "@/components/ErrorState";
import { spacing } from "@/constants/layout";
import type { ActionError } from "@/domain/ActionError";
import { useSignOut } from "@/hooks/useSignOut";

import { LaunchIndicator } from "./LaunchIndicator";

interface LaunchScreenProps {
  error: ActionError | null;
  onRetry: () => void;
}

/** Shown until the account has loaded. */
export function LaunchScreen({ error, onRetry }: LaunchScreenProps): ReactElement {
  const signOut = useSignOut();

  if (error === null) {
    return <LaunchIndicator />;
  }
  return (
    <SafeAreaView style={styles.screen}>
      <ErrorState error={error} onRetry={onRetry} />
      <Button label="Sign out" variant="text" onPress={signOut} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: spacing.screen },
});
