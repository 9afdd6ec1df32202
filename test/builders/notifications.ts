import type { UserNotification } from "@/domain/models/notification";

import { START_TIME_MS } from "../support/startTime";

export function buildNotification(overrides: Partial<UserNotification> = {}): UserNotification {
  return {
    id: "notification",
    userId: "maya",
    type: "dateConfirmed",
    targetId: "target",
    isRead: false,
    createdAt: START_TIME_MS,
    emailDueAt: null,
    ...overrides,
  };
}
