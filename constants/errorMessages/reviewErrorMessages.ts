import type { ReviewErrorReason } from "@/domain/actions/reviewActions";

export const reviewErrorMessages: Record<ReviewErrorReason, string> = {
  revisionChanged: "This was edited while you were reading. Check the new version before you decide.",
  alreadyDecided: "This has already been decided or withdrawn.",
  conflictOfInterest: "This involves your own account, so another reviewer has to decide it.",
  targetIsReviewer: "This account belongs to a reviewer. Ask the operator to remove that role first.",
};
