import type { safetyActions } from "../../../domain/actions/safetyActions";
import type { ActionHandlers } from "../core/ActionHandlers";

export const safetyHandlers: ActionHandlers<keyof typeof safetyActions> = {};
