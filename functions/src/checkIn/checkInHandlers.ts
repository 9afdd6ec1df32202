import type { checkInActions } from "../../../domain/actions/checkInActions";
import type { ActionHandlers } from "../core/ActionHandlers";

export const checkInHandlers: ActionHandlers<keyof typeof checkInActions> = {};
