import type { AccountErrorReason } from "@/domain/actions/accountActions";

export const accountErrorMessages: Record<AccountErrorReason, string> = {};
