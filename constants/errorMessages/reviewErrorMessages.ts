import type { ReviewErrorReason } from "@/domain/actions/reviewActions";

export const reviewErrorMessages: Record<ReviewErrorReason, string> = {};
