import { addEventListener, configure } from "@react-native-community/netinfo";
import { createContext, type PropsWithChildren, type ReactElement, useContext, useEffect, useState } from "react";

// By default NetInfo polls a Google host to test reachability.
configure({ reachabilityShouldRun: () => false });

const ConnectivityContext = createContext(true);

export function ConnectivityProvider({ children }: PropsWithChildren): ReactElement {
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => addEventListener(({ isConnected }) => setIsOnline(isConnected !== false)), []);

  return <ConnectivityContext value={isOnline}>{children}</ConnectivityContext>;
}

export function useIsOnline(): boolean {
  return useContext(ConnectivityContext);
}
