import type { ActionDefinitions } from "./actionDefinition";

export const companionActions = {} satisfies ActionDefinitions;

export interface CompanionOutputs {}

export type CompanionErrorReason = never;
