import type { ActionDefinitions } from "./actionDefinition";

export const safetyActions = {} satisfies ActionDefinitions;

export interface SafetyOutputs {}

export type SafetyErrorReason = never;
