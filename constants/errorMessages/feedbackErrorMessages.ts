import type { FeedbackErrorReason } from "@/domain/actions/feedbackActions";

export const feedbackErrorMessages: Record<FeedbackErrorReason, string> = {
  feedbackNotOpen: "Feedback is for dates where you both checked in.",
};
