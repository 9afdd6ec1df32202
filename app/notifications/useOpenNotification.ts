import { StackActions } from "@react-navigation/native";
import { useCallback } from "react";

import { useUser } from "@/contexts/UserContext";
import type { PushMessage } from "@/services/adapters/Push";

import { navigationRef } from "../navigation/navigationRef";
import { getNotificationRoute } from "./getNotificationRoute";
import { useMarkNotificationRead } from "./useMarkNotificationRead";

function isCurrentRoute(routeName: string, params: object | undefined): boolean {
  const route = navigationRef.getCurrentRoute();
  return route?.name === routeName && JSON.stringify(route.params) === JSON.stringify(params);
}

/** Returns a function that marks a notification read and opens its screen. It ignores another user's notification. */
export function useOpenNotification(): (message: PushMessage) => void {
  const { id: userId, role } = useUser();
  const markNotificationRead = useMarkNotificationRead();

  return useCallback(
    (message) => {
      if (message.userId !== userId) {
        return;
      }
      const [routeName, params] = getNotificationRoute(message, role);
      const isRootRoute = navigationRef.getRootState()?.routes[0]?.name === routeName;
      markNotificationRead(message.id);
      if (isRootRoute) {
        navigationRef.dispatch(StackActions.popTo(routeName, params));
      } else if (!isCurrentRoute(routeName, params)) {
        navigationRef.dispatch(StackActions.push(routeName, params));
      }
    },
    [markNotificationRead, role, userId],
  );
}
