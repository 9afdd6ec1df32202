import type { ReactElement } from "react";

import { useSession } from "@/contexts/SessionContext";
import { useRequiredDocument } from "@/hooks/useRequiredDocument";

import { AccountNavigator } from "./AccountNavigator";
import { LaunchScreen } from "./LaunchScreen";

export function AccountLoader(): ReactElement {
  const user = useRequiredDocument("users", useSession().userId);

  if (user.status === "ready") {
    return <AccountNavigator user={user.data} />;
  }
  return <LaunchScreen error={user.status === "error" ? user.error : null} onRetry={user.retryQuery} />;
}
