import { addEventListener, configure, refresh } from "@react-native-community/netinfo";
import { createContext, type PropsWithChildren, type ReactElement, useContext, useEffect, useState } from "react";
import { AppState } from "react-native";

// By default NetInfo polls a Google host to test reachability. `ServerConnectionProvider` observes our own server.
configure({ reachabilityShouldRun: () => false });

const ConnectivityContext = createContext(true);

export function ConnectivityProvider({ children }: PropsWithChildren): ReactElement {
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => addEventListener(({ isConnected }) => setIsOnline(isConnected !== false)), []);

  // iOS sends no network events to an app in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") {
        void refresh();
      }
    });
    return () => subscription.remove();
  }, []);

  return <ConnectivityContext value={isOnline}>{children}</ConnectivityContext>;
}

export function useIsOnline(): boolean {
  return useContext(ConnectivityContext);
}
