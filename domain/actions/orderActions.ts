import type { ActionDefinitions } from "./actionDefinition";

export const orderActions = {} satisfies ActionDefinitions;

export interface OrderOutputs {}

export type OrderErrorReason = never;
