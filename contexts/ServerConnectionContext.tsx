import { createContext, type PropsWithChildren, type ReactElement, useContext, useEffect, useState } from "react";

import { SECOND_MS } from "@/domain/time";
import { useIsAppActive } from "@/hooks/useIsAppActive";
import { useTimeout } from "@/hooks/useTimeout";

import { useAdapters } from "./AdaptersContext";
import { useIsOnline } from "./ConnectivityContext";
import { useSession } from "./SessionContext";

const RECONNECT_TIMEOUT_MS = 8 * SECOND_MS;

const ServerConnectionContext = createContext(false);

/** Reconnects the signed-in user's listeners as soon as the phone is online and the app is in the foreground. */
export function ServerConnectionProvider({ children }: PropsWithChildren): ReactElement {
  const { backend, crashReporter } = useAdapters();
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const [isConnected, setIsConnected] = useState(true);
  const isReconnecting = isOnline && isAppActive && !isConnected;
  const { hasTimedOut } = useTimeout(isReconnecting ? "reconnect" : null, RECONNECT_TIMEOUT_MS);

  useEffect(() => backend.subscribeToConnection(userId, setIsConnected), [backend, userId]);

  useEffect(() => {
    if (isReconnecting) {
      backend.restartConnection().catch(crashReporter.reportError);
    }
  }, [backend, crashReporter, isReconnecting]);

  return <ServerConnectionContext value={hasTimedOut}>{children}</ServerConnectionContext>;
}

/** Returns true while the phone is on a network that does not reach the server, such as one with a captive portal. */
export function useIsServerUnreachable(): boolean {
  return useContext(ServerConnectionContext);
}
