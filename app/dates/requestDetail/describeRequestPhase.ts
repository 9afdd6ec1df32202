import { getOtherNameAsObject, getOtherNameAsSubject } from "@/domain/formerMembers";
import type { DateRequest } from "@/domain/models/dateRequest";
import { getRequestPhase } from "@/domain/requestPhase";
import type { EpochMs } from "@/domain/time";

import { formatRemainingTime } from "../formatDateText";
import { RELEASE_MESSAGE, RELEASE_TITLES } from "../releaseMessages";

export function describeRequestPhase(
  request: DateRequest,
  userId: string,
  nowMs: EpochMs,
): { title: string; message: string } {
  const subjectName = getOtherNameAsSubject(request, userId);
  const objectName = getOtherNameAsObject(request, userId);
  const remainingTime = formatRemainingTime(request.expiresAt - nowMs);

  switch (getRequestPhase(request, userId, nowMs)) {
    case "received":
      return { title: `${subjectName} asked you out`, message: `You have ${remainingTime} to answer.` };
    case "sent":
      return { title: `Waiting for ${objectName}`, message: `They have ${remainingTime} to answer.` };
    case "needsTable":
      return request.releaseReason === null
        ? { title: `It’s a date with ${objectName}`, message: "Either of you can pick the table." }
        : { title: RELEASE_TITLES[request.releaseReason], message: RELEASE_MESSAGE };
    case "hasDate":
      return request.isLive
        ? {
            title: "Your table has been picked",
            message: "One of you has already chosen. The place and time are on your ticket.",
          }
        : { title: `Your date with ${objectName}`, message: "This date has ended. Your ticket shows how." };
    case "declined":
      return request.fromUser === userId
        ? {
            title: `${subjectName} said no this time`,
            message: "It happens to everyone, and your introductions carry on.",
          }
        : { title: "You declined this request", message: `${subjectName} can’t ask you again.` };
    case "expired":
      return {
        title: "This request has expired",
        message:
          request.acceptedWindow === null
            ? "It wasn’t answered in time."
            : "No table was picked in time, so it doesn’t count towards your planned dates.",
      };
    case "cancelled":
      return {
        title: "This request was cancelled",
        message: "No table is booked, and there’s nothing you need to do.",
      };
  }
}
