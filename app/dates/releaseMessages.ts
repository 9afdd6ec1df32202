import type { ReleaseReason } from "@/domain/models/plannedDate";

export const RELEASE_TITLES: Record<ReleaseReason, string> = {
  venueDeclined: "The venue couldn’t take your booking",
  venueCancelled: "The venue had to cancel your table",
  holdExpired: "The venue didn’t confirm in time",
};

export const RELEASE_MESSAGE = "Your date is still on, and either of you can pick another table.";
