import type { Push, PushMessage, PushPermission } from "@/services/adapters/Push";
import type { Backend } from "@/services/backend/Backend";
import { subscribeToNewNotifications } from "@/services/subscribeToNewNotifications";

export interface FakePush extends Push {
  /** Newest first. */
  listDisplayedMessages: () => PushMessage[];
  tapMessage: (message: PushMessage) => void;
}

/** Keeps pushes in a list, which the dev panel shows, instead of handing them to the phone. */
export function createFakePush(backend: Backend): FakePush {
  const tapListeners = new Set<(message: PushMessage) => void>();
  let displayedMessages: PushMessage[] = [];
  let permission: PushPermission = "undetermined";

  return {
    register(registration) {
      const unsubscribe = subscribeToNewNotifications(backend, registration, (notification) => {
        displayedMessages = [notification, ...displayedMessages.filter(({ id }) => id !== notification.id)];
      });
      return () => {
        unsubscribe();
        displayedMessages = [];
      };
    },
    onMessage(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    getPermission: () => Promise.resolve(permission),
    requestPermission() {
      permission = "granted";
      return Promise.resolve(permission);
    },
    listDisplayedMessages: () => displayedMessages,
    tapMessage(message) {
      displayedMessages = displayedMessages.filter(({ id }) => id !== message.id);
      tapListeners.forEach((listener) => listener(message));
    },
  };
}
