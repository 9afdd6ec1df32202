import type { partnerActions } from "../../../domain/actions/partnerActions";
import type { ActionHandlers } from "../core/ActionHandlers";

export const partnerHandlers: ActionHandlers<keyof typeof partnerActions> = {};
