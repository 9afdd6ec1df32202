import type { requestActions } from "../../../domain/actions/requestActions";
import type { ActionHandlers } from "../core/ActionHandlers";

export const requestHandlers: ActionHandlers<keyof typeof requestActions> = {};
