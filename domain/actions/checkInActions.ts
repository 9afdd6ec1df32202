import type { ActionDefinitions } from "./actionDefinition";

export const checkInActions = {} satisfies ActionDefinitions;

export interface CheckInOutputs {}

export type CheckInErrorReason = never;
