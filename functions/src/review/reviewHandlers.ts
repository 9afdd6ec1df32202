import type { reviewActions } from "../../../domain/actions/reviewActions";
import type { ActionHandlers } from "../core/ActionHandlers";

export const reviewHandlers: ActionHandlers<keyof typeof reviewActions> = {};
