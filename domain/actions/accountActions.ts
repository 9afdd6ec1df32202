import { boolean, object } from "yup";

import type { ActionDefinitions } from "./actionDefinition";

export const accountActions = {
  setEmailNotifications: { audience: "account", schema: object({ isEnabled: boolean().required() }) },
  setMatchingPaused: { audience: "member", schema: object({ paused: boolean().required() }) },
} satisfies ActionDefinitions;

export interface AccountOutputs {}

export type AccountErrorReason = never;
