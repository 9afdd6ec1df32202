import type { PartnerErrorReason } from "@/domain/actions/partnerActions";

export const partnerErrorMessages: Record<PartnerErrorReason, string> = {};
