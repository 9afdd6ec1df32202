import type { signInActions } from "../../../domain/actions/signInActions";
import type { ActionHandlers } from "../core/ActionHandlers";

export const signInHandlers: ActionHandlers<keyof typeof signInActions> = {};
