import type { SafetyErrorReason } from "@/domain/actions/safetyActions";

export const safetyErrorMessages: Record<SafetyErrorReason, string> = {};
