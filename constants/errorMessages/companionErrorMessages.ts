import type { CompanionErrorReason } from "@/domain/actions/companionActions";

export const companionErrorMessages: Record<CompanionErrorReason, string> = {
  dateNotLive: "This date is over or no longer on. You can still talk in the Companion tab.",
  draftInProgress: "Your openers are still being drafted. Give it a moment.",
};
