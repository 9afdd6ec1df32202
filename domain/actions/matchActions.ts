import { object } from "yup";

import { MODEL_ACTION_TIMEOUT_MS } from "../modelTimeouts";
import { PHOTO_UPLOAD_TIMEOUT_MS, photoBase64Schema } from "../photoUpload";
import { HOUR_MS, MINUTE_MS } from "../time";
import { type ActionDefinitions, emptyInputSchema, idSchema } from "./actionDefinition";

export const matchActions = {
  refreshMatches: {
    audience: "member",
    schema: emptyInputSchema,
    rateLimit: { maxCount: 20, windowMs: MINUTE_MS },
    timeoutMs: MODEL_ACTION_TIMEOUT_MS,
  },
  passMatch: { audience: "member", schema: object({ matchId: idSchema }) },
  uploadVisualRef: {
    audience: "member",
    schema: object({ photoBase64: photoBase64Schema }),
    rateLimit: { maxCount: 60, windowMs: HOUR_MS },
    timeoutMs: PHOTO_UPLOAD_TIMEOUT_MS,
  },
  deleteVisualRef: { audience: "member", schema: object({ visualRefId: idSchema }) },
} satisfies ActionDefinitions;

export type DeliveryStatus = "delivered" | "notDue" | "noCandidates" | "paused";

export interface MatchOutputs {
  refreshMatches: {
    status: DeliveryStatus;
    /** The time until another call can deliver a match, which holds even if the phone's clock is wrong. Null while paused. */
    retryAfterMs: number | null;
  };
  uploadVisualRef: { visualRefId: string };
}

export type MatchErrorReason = "matchAlreadyRequested";
