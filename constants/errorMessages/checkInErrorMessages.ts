import type { CheckInErrorReason } from "@/domain/actions/checkInActions";

export const checkInErrorMessages: Record<CheckInErrorReason, string> = {};
