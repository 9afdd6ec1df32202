import type { SignInErrorReason } from "@/domain/actions/signInActions";

export const signInErrorMessages: Record<SignInErrorReason, string> = {};
