import type { FeedbackErrorReason } from "@/domain/actions/feedbackActions";

export const feedbackErrorMessages: Record<FeedbackErrorReason, string> = {};
