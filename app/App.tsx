import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorBoundary } from "@/components/ErrorBoundary";
import { ToastProvider } from "@/components/ToastProvider";
import { colors } from "@/constants/colors";
import { FONT_ASSETS } from "@/constants/typography";
import { AdaptersProvider } from "@/contexts/AdaptersContext";
import { ConnectivityProvider } from "@/contexts/ConnectivityContext";
import { SessionProvider } from "@/contexts/SessionContext";
import type { Adapters } from "@/services/adapters/Adapters";

import { LaunchIndicator } from "./navigation/LaunchIndicator";
import { RootNavigator } from "./navigation/RootNavigator";

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  adapters: Adapters;
}

export function App({ adapters }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (fontError !== null) {
      adapters.crashReporter.reportError(fontError);
    }
    if (isReady) {
      SplashScreen.hide();
    }
  }, [adapters, fontError, isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <ErrorBoundary onError={adapters.crashReporter.reportError}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <AdaptersProvider value={adapters}>
              <ConnectivityProvider>
                <ToastProvider>
                  <SessionProvider fallback={<LaunchIndicator />}>
                    <RootNavigator />
                  </SessionProvider>
                </ToastProvider>
              </ConnectivityProvider>
            </AdaptersProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </ErrorBoundary>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
