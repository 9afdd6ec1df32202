import type { orderActions } from "../../../domain/actions/orderActions";
import type { ActionHandlers } from "../core/ActionHandlers";

export const orderHandlers: ActionHandlers<keyof typeof orderActions> = {};
