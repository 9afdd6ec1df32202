import type { Role } from "@/domain/models/user";
import type { PushMessage } from "@/services/adapters/Push";

import type { Routes } from "../navigation/routes";

type Route = { [Name in keyof Routes]: [Name, Routes[Name]] }[keyof Routes];

/** Returns the screen that a notification opens for a user with `role`. */
export function getNotificationRoute({ type, targetId, userId }: PushMessage, role: Role): Route {
  switch (type) {
    case "matchDelivered":
      return ["MemberTabs", { screen: "Today" }];
    case "requestReceived":
    case "requestAccepted":
    case "requestDeclined":
    case "requestCancelled":
    case "requestExpired":
    case "holdDeclined":
    case "holdExpired":
    case "venueCancelled":
      return ["RequestDetail", { requestId: targetId }];
    case "tableHeld":
    case "dateConfirmed":
    case "dateCancelled":
    case "dateReminder":
    case "runningLate":
    case "otherMemberCheckedIn":
    case "dateCompleted":
    case "dateNoShow":
      return ["DateDetail", { dateId: targetId }];
    case "orderServed":
    case "orderRefunded":
      return ["TableMenu", { dateId: targetId }];
    case "messageReceived":
      return ["ChatThread", { conversationId: targetId }];
    case "bookingRequested":
    case "bookingCancelled":
    case "bookingExpired":
    case "guestRunningLate":
      return ["VenueTabs", { screen: "Bookings" }];
    case "orderReceived":
      return ["VenueTabs", { screen: "Orders" }];
    case "reviewApproved":
    case "reviewRejected":
      if (role === "venue") {
        return ["VenueListing", undefined];
      }
      return targetId === userId
        ? ["CoachTabs", { screen: "CoachProfile" }]
        : ["CoachArticle", { articleId: targetId }];
  }
}
