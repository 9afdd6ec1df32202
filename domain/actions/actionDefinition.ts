import { type AnySchema, object, string } from "yup";

import type { AccountStatus, Role } from "../models/user";
import { MINUTE_MS } from "../time";

/** `account` actions accept every role. The others need that role and an onboarded account. */
export type Audience = Role | "account";

export interface RateLimit {
  maxCount: number;
  windowMs: number;
}

export interface ActionDefinition {
  audience: Audience;
  /** Validates the input, and bounds the length of every string and array in it. */
  schema: AnySchema;
  /** For each user. Defaults to `DEFAULT_RATE_LIMIT`. */
  rateLimit?: RateLimit;
  /** Defaults to `active` only. */
  allowedStatuses?: AccountStatus[];
  /** How long the app waits for the response. Defaults to `DEFAULT_TIMEOUT_MS`. */
  timeoutMs?: number;
}

export type ActionDefinitions = Record<string, ActionDefinition>;

export const DEFAULT_RATE_LIMIT: RateLimit = { maxCount: 60, windowMs: MINUTE_MS };

export const DEFAULT_TIMEOUT_MS = 15_000;

export const CALLABLE_NAMES: Record<Audience, string> = {
  account: "handleAccountAction",
  member: "handleMemberAction",
  venue: "handleVenueAction",
  coach: "handleCoachAction",
  reviewer: "handleReviewerAction",
};

/** A Firestore document id. The pattern excludes `/`, so an id cannot address another path. */
export const idSchema = string()
  .required()
  .matches(/^[A-Za-z0-9][\w-]{0,127}$/);

export const emptyInputSchema = object({});
