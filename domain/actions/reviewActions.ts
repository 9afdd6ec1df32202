import type { ActionDefinitions } from "./actionDefinition";

export const reviewActions = {} satisfies ActionDefinitions;

export interface ReviewOutputs {}

export type ReviewErrorReason = never;
