import type { ActionDefinitions } from "./actionDefinition";

export const slotActions = {} satisfies ActionDefinitions;

export interface SlotOutputs {}

export type SlotErrorReason = never;
