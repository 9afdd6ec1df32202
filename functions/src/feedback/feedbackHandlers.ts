import type { feedbackActions } from "../../../domain/actions/feedbackActions";
import type { ActionHandlers } from "../core/ActionHandlers";

export const feedbackHandlers: ActionHandlers<keyof typeof feedbackActions> = {};
