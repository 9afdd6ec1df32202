import type { ReactElement } from "react";

import { UserProvider } from "@/contexts/UserContext";
import { getAccountStage } from "@/domain/accountStage";
import type { User } from "@/domain/models/user";

import { OutboxProvider } from "../chat/OutboxContext";
import { PushListener } from "../notifications/PushListener";
import { AppStack } from "./AppStack";
import { LaunchScreen } from "./LaunchScreen";
import { SCREENS_BY_STAGE } from "./screensByStage";
import { useRoleClaim } from "./useRoleClaim";

interface AccountNavigatorProps {
  user: User;
}

/** Shows the screens for the account's stage. A change of stage starts a new stack. */
export function AccountNavigator({ user }: AccountNavigatorProps): ReactElement {
  const roleClaim = useRoleClaim(user.role);
  const stage = getAccountStage(user);

  if (!roleClaim.isCurrent) {
    return <LaunchScreen error={roleClaim.error} onRetry={roleClaim.refreshClaim} />;
  }
  const stack = (
    <AppStack key={stage} screens={SCREENS_BY_STAGE[stage]}>
      {stage === user.role && <PushListener />}
    </AppStack>
  );
  return (
    <UserProvider value={user}>{stage === "member" ? <OutboxProvider>{stack}</OutboxProvider> : stack}</UserProvider>
  );
}
