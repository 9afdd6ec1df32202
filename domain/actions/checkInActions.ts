import { object, string } from "yup";

import { normalizeTableCode, TABLE_CODE_LENGTH } from "../models/tableCode";
import { type EpochMs, MINUTE_MS } from "../time";
import { type ActionDefinitions, emptyInputSchema, idSchema } from "./actionDefinition";

const TABLE_CODE_MESSAGE = `Enter all ${TABLE_CODE_LENGTH} letters and numbers.`;

export const tableCodeSchema = string()
  .transform((input: unknown) => (typeof input === "string" ? normalizeTableCode(input) : input))
  .required(TABLE_CODE_MESSAGE)
  .matches(new RegExp(`^[A-Z0-9]{${TABLE_CODE_LENGTH}}$`), TABLE_CODE_MESSAGE);

export const checkInActions = {
  getTableCode: { audience: "venue", schema: emptyInputSchema },
  checkIn: {
    audience: "member",
    schema: object({ dateId: idSchema, code: tableCodeSchema }),
    // The short window stops guessing without locking a member out for the rest of the check-in period.
    rateLimit: { maxCount: 5, windowMs: MINUTE_MS },
  },
} satisfies ActionDefinitions;

export interface CheckInOutputs {
  /** `remainingMs` lets a phone whose clock is wrong rotate the code on time. */
  getTableCode: { code: string; validUntil: EpochMs; remainingMs: number };
}

export type CheckInErrorReason = "checkInNotOpen" | "checkInClosed" | "checkInUnavailable" | "wrongTableCode";
