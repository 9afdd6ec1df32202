import type { RequestErrorReason } from "@/domain/actions/requestActions";

export const requestErrorMessages: Record<RequestErrorReason, string> = {};
