import type { MembershipErrorReason } from "@/domain/actions/membershipActions";

export const membershipErrorMessages: Record<MembershipErrorReason, string> = {};
