import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { UserNotification } from "@/domain/models/notification";
import { NOTIFICATION_TEXT } from "@/domain/notificationText";

import type { Backend } from "../backend/Backend";
import { subscribeToNewNotifications } from "../subscribeToNewNotifications";
import type { Push, PushMessage, PushPermission } from "./Push";

const CHANNEL_ID = "updates";

/** Android lists the channel by name in its settings, and shows a banner only for one of high importance. */
async function createChannel(): Promise<void> {
  if (Platform.OS === "android") {
    const channel = { name: "Updates", importance: Notifications.AndroidImportance.HIGH };
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, channel);
  }
}

function convertPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) {
    return "granted";
  }
  return canAskAgain ? "undetermined" : "denied";
}

async function getPermission(): Promise<PushPermission> {
  return convertPermission(await Notifications.getPermissionsAsync());
}

async function displayNotification({ id, userId, type, targetId }: UserNotification): Promise<void> {
  if ((await getPermission()) === "granted") {
    const content = { ...NOTIFICATION_TEXT[type], data: { id, userId, type, targetId } satisfies PushMessage };
    await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger: { channelId: CHANNEL_ID } });
  }
}

/** Displays notifications from a Firestore listener, so they arrive only while the app runs. */
export function createLocalPush(backend: Backend): Push {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
  });

  return {
    register(registration) {
      createChannel().catch(registration.onError);
      const unsubscribe = subscribeToNewNotifications(backend, registration, (notification) => {
        displayNotification(notification).catch(registration.onError);
      });
      return () => {
        unsubscribe();
        Notifications.dismissAllNotificationsAsync().catch(registration.onError);
      };
    },

    onMessage(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (response !== null) {
          Notifications.clearLastNotificationResponse();
          listener(response.notification.request.content.data as PushMessage);
        }
      }

      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    getPermission,
    requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),
  };
}
