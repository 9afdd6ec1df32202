import type { companionActions } from "../../../domain/actions/companionActions";
import type { ActionHandlers } from "../core/ActionHandlers";

export const companionHandlers: ActionHandlers<keyof typeof companionActions> = {};
