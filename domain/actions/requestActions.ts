import { array, number, object, string } from "yup";

import { VENUE_TYPES } from "../options";
import { MAX_WINDOW_COUNT, type WindowListErrorReason } from "../requestRules";
import { type ActionDefinitions, idSchema } from "./actionDefinition";

export const timeWindowSchema = object({
  start: number().required().integer(),
  end: number().required().integer(),
}).required();

export const requestActions = {
  /** `matchId` is null when the caller asks again. The handler checks `windows` with `validateWindows`. */
  sendDateRequest: {
    audience: "member",
    schema: object({
      otherUserId: idSchema,
      matchId: idSchema.nullable(),
      windows: array(timeWindowSchema).required().max(MAX_WINDOW_COUNT),
      venueType: string().required().oneOf(VENUE_TYPES),
    }),
  },
  acceptDateRequest: {
    audience: "member",
    schema: object({
      requestId: idSchema,
      windowIndex: number().required().integer().min(0).lessThan(MAX_WINDOW_COUNT),
    }),
  },
  declineDateRequest: { audience: "member", schema: object({ requestId: idSchema }) },
  /** The sender withdraws a pending request, or either member abandons an acceptance that has no table. */
  cancelDateRequest: { audience: "member", schema: object({ requestId: idSchema }) },
  getRequestEligibility: { audience: "member", schema: object({ otherUserId: idSchema }) },
} satisfies ActionDefinitions;

export interface RequestOutputs {
  sendDateRequest: { requestId: string };
  /** The result is the same whether or not the other member has blocked the caller. */
  getRequestEligibility: {
    /** Whether to offer `sendDateRequest` with no `matchId`. False while a request is live. */
    canAskAgain: boolean;
    liveRequestId: string | null;
  };
}

export type RequestErrorReason =
  | WindowListErrorReason
  | "windowNotBookable"
  | "recipientUnavailable"
  | "requestNotAllowed"
  | "requestAlreadyLive"
  | "requestAlreadyAccepted"
  | "requestNotAcceptable"
  | "requestExpired"
  | "requestEnded"
  | "requestHasTable";
