import type { UserNotification } from "@/domain/models/notification";

import type { Unsubscribe } from "../backend/Backend";

export type PushMessage = Pick<UserNotification, "id" | "userId" | "type" | "targetId">;

/** `denied` can be changed only in the phone's settings. */
export type PushPermission = "granted" | "undetermined" | "denied";

export interface PushRegistration {
  userId: string;
  /** Returns false for a message whose subject is already on screen. */
  shouldDisplay: (message: PushMessage) => boolean;
  onError: (error: unknown) => void;
}

export interface Push {
  /** Displays the user's new notifications. Unsubscribing also removes those that are on display. */
  register: (registration: PushRegistration) => Unsubscribe;
  /** Calls `listener` with each message that the user taps, including one that launched the app. */
  onMessage: (listener: (message: PushMessage) => void) => Unsubscribe;
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
}
