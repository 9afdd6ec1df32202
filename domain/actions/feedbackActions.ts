import type { ActionDefinitions } from "./actionDefinition";

export const feedbackActions = {} satisfies ActionDefinitions;

export interface FeedbackOutputs {}

export type FeedbackErrorReason = never;
