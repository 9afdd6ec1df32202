import type { MatchErrorReason } from "@/domain/actions/matchActions";

export const matchErrorMessages: Record<MatchErrorReason, string> = {
  matchAlreadyRequested: "You’ve already asked them for a date. You can withdraw the request from Dates.",
};
