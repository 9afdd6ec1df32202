import type { matchActions } from "../../../domain/actions/matchActions";
import type { ActionHandlers } from "../core/ActionHandlers";

export const matchHandlers: ActionHandlers<keyof typeof matchActions> = {};
