import type { ActionDefinitions } from "./actionDefinition";

export const bookingActions = {} satisfies ActionDefinitions;

export interface BookingOutputs {}

export type BookingErrorReason = never;
