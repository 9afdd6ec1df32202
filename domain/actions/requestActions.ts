import type { ActionDefinitions } from "./actionDefinition";

export const requestActions = {} satisfies ActionDefinitions;

export interface RequestOutputs {}

export type RequestErrorReason = never;
