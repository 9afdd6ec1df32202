import type { slotActions } from "../../../domain/actions/slotActions";
import type { ActionHandlers } from "../core/ActionHandlers";

export const slotHandlers: ActionHandlers<keyof typeof slotActions> = {};
