import type { ReactElement } from "react";

import { useIsSignedIn } from "@/contexts/SessionContext";

import { signInScreens } from "../auth/authScreens";
import { LegalScreen } from "../auth/LegalScreen";
import { AccountLoader } from "./AccountLoader";
import { AppStack } from "./AppStack";

export function RootNavigator(): ReactElement {
  return useIsSignedIn() ? <AccountLoader /> : <AppStack screens={{ ...signInScreens, Legal: LegalScreen }} />;
}
