import type { feedbackActions } from "../../../domain/actions/feedbackActions";
import type { ActionHandlers } from "../core/ActionHandlers";
import { removeMemoryTraits } from "./removeMemoryTraits";
import { submitFeedback } from "./submitFeedback";

export const feedbackHandlers: ActionHandlers<keyof typeof feedbackActions> = {
  removeMemoryTraits,
  submitFeedback,
};
