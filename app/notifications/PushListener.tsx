import { useEffect } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import { useSession } from "@/contexts/SessionContext";
import type { PushMessage } from "@/services/adapters/Push";

import { navigationRef } from "../navigation/navigationRef";
import { useOpenNotification } from "./useOpenNotification";

function shouldDisplay({ targetId }: PushMessage): boolean {
  const route = navigationRef.getCurrentRoute();
  return route?.name !== "ChatThread" || route.params.conversationId !== targetId;
}

/** Displays the signed-in user's pushes for as long as it is mounted, and opens the one that they tap. */
export function PushListener(): null {
  const { push, crashReporter } = useAdapters();
  const { userId } = useSession();
  const openNotification = useOpenNotification();

  useEffect(
    () => push.register({ userId, shouldDisplay, onError: crashReporter.reportError }),
    [crashReporter, push, userId],
  );
  useEffect(() => push.onMessage(openNotification), [openNotification, push]);

  return null;
}
