import type { UserNotification } from "@/domain/models/notification";

import type { Unsubscribe } from "../backend/Backend";

export type PushMessage = Pick<UserNotification, "id" | "userId" | "type" | "targetId">;

/** `denied` can be changed only in the phone's settings. */
export type PushPermission = "granted" | "undetermined" | "denied";

export interface Push {
  /** Displays the new notifications of `userId`. Unsubscribing also removes those that are on display. */
  register: (userId: string, onError: (error: unknown) => void) => Unsubscribe;
  /** Calls `listener` with each message that the user taps, including one that launched the app. */
  onMessage: (listener: (message: PushMessage) => void) => Unsubscribe;
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
}
