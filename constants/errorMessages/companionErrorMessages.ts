import type { CompanionErrorReason } from "@/domain/actions/companionActions";

export const companionErrorMessages: Record<CompanionErrorReason, string> = {};
