import { object, string } from "yup";

import { MODEL_ACTION_TIMEOUT_MS } from "../modelTimeouts";
import { MINUTE_MS } from "../time";
import { type ActionDefinitions, idSchema } from "./actionDefinition";

export const MAX_COMPANION_MESSAGE_LENGTH = 1000;

/** The app generates one for each message or draft, and repeats it on a retry. */
const idempotencyKeySchema = string().required().uuid();

export const companionActions = {
  sendCompanionMessage: {
    audience: "member",
    schema: object({
      clientMessageId: idempotencyKeySchema,
      dateId: idSchema.nullable(),
      body: string().trim().required().max(MAX_COMPANION_MESSAGE_LENGTH),
    }),
    rateLimit: { maxCount: 40, windowMs: 10 * MINUTE_MS },
    timeoutMs: MODEL_ACTION_TIMEOUT_MS,
  },
  clearCompanionChat: { audience: "member", schema: object({ dateId: idSchema.nullable() }) },
  draftOpeners: {
    audience: "member",
    schema: object({ dateId: idSchema, draftId: idempotencyKeySchema }),
    rateLimit: { maxCount: 20, windowMs: 10 * MINUTE_MS },
    timeoutMs: MODEL_ACTION_TIMEOUT_MS,
  },
} satisfies ActionDefinitions;

export interface CompanionOutputs {
  draftOpeners: { openers: string[] };
}

export type CompanionErrorReason = "dateNotLive" | "draftInProgress";
