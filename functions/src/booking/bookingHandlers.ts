import type { bookingActions } from "../../../domain/actions/bookingActions";
import type { ActionHandlers } from "../core/ActionHandlers";

export const bookingHandlers: ActionHandlers<keyof typeof bookingActions> = {};
