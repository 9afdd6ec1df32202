import type { membershipActions } from "../../../domain/actions/membershipActions";
import type { ActionHandlers } from "../core/ActionHandlers";

export const membershipHandlers: ActionHandlers<keyof typeof membershipActions> = {};
