import type { ReactElement } from "react";

import { ServerConnectionProvider } from "@/contexts/ServerConnectionContext";
import { useSession } from "@/contexts/SessionContext";
import { useRequiredDocument } from "@/hooks/useRequiredDocument";

import { AccountNavigator } from "./AccountNavigator";
import { LaunchScreen } from "./LaunchScreen";

export function AccountLoader(): ReactElement {
  const user = useRequiredDocument("users", useSession().userId);

  if (user.status === "ready") {
    return (
      <ServerConnectionProvider>
        <AccountNavigator user={user.data} />
      </ServerConnectionProvider>
    );
  }
  return <LaunchScreen error={user.status === "error" ? user.error : null} onRetry={user.retryQuery} />;
}
