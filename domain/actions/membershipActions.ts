import type { ActionDefinitions } from "./actionDefinition";

export const membershipActions = {} satisfies ActionDefinitions;

export interface MembershipOutputs {}

export type MembershipErrorReason = never;
