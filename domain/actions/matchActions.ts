import type { ActionDefinitions } from "./actionDefinition";

export const matchActions = {} satisfies ActionDefinitions;

export interface MatchOutputs {}

export type MatchErrorReason = never;
