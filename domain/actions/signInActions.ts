import { object, string } from "yup";

import type { ActionDefinitions } from "./actionDefinition";

export const REQUESTABLE_ROLES = ["member", "venue", "coach"] as const;
export type RequestableRole = (typeof REQUESTABLE_ROLES)[number];

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    // The constructor throws a RangeError for an unknown `timeZone`.
    return false;
  }
}

export const signInActions = {
  setBirthDate: {
    audience: "account",
    allowedStatuses: ["registering", "underage"],
    schema: object({
      birthDate: string().required().max(10),
      timeZone: string().required().max(64).test({ name: "timeZone", test: isTimeZone }),
    }),
  },
  acceptTerms: {
    audience: "account",
    allowedStatuses: ["registering", "active"],
    schema: object({ requestedRole: string().required().oneOf(REQUESTABLE_ROLES) }),
  },
} satisfies ActionDefinitions;

/** The response of the `verifySignInCode` callable. */
export interface VerifySignInCodeOutput {
  customToken: string;
}

export type SignInErrorReason =
  | "contactInvalid"
  | "phoneSignInUnavailable"
  | "signInCodeRecentlySent"
  | "signInCodeLimitReached"
  | "signInCodeSendFailed"
  | "signInCodeIncorrect"
  | "signInCodeExpired"
  | "signInAttemptsExhausted"
  | "birthDateInvalid";
