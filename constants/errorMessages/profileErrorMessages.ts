import type { ProfileErrorReason } from "@/domain/actions/profileActions";

export const profileErrorMessages: Record<ProfileErrorReason, string> = {};
