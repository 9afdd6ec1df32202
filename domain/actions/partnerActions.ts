import type { ActionDefinitions } from "./actionDefinition";

export const partnerActions = {} satisfies ActionDefinitions;

export interface PartnerOutputs {}

export type PartnerErrorReason = never;
