import type { ActionDefinitions } from "./actionDefinition";

export const profileActions = {} satisfies ActionDefinitions;

export interface ProfileOutputs {}

export type ProfileErrorReason = never;
