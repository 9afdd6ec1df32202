import type { ActionDefinitions } from "./actionDefinition";

export const signInActions = {} satisfies ActionDefinitions;

export interface SignInOutputs {}

export type SignInErrorReason = never;
