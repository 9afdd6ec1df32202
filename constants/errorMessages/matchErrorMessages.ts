import type { MatchErrorReason } from "@/domain/actions/matchActions";

export const matchErrorMessages: Record<MatchErrorReason, string> = {};
