import type { SlotErrorReason } from "@/domain/actions/slotActions";

export const slotErrorMessages: Record<SlotErrorReason, string> = {};
