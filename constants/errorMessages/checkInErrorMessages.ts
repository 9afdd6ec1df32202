import type { CheckInErrorReason } from "@/domain/actions/checkInActions";

export const checkInErrorMessages: Record<CheckInErrorReason, string> = {
  checkInNotOpen: "Check-in opens 30 minutes before your table.",
  checkInClosed: "Check-in closed 30 minutes after the start.",
  checkInUnavailable: "This date has no confirmed table to check in to.",
  wrongTableCode: "That isn’t the current code. It changes every 10 minutes, so ask to see it again.",
};
