import type { profileActions } from "../../../domain/actions/profileActions";
import type { ActionHandlers } from "../core/ActionHandlers";

export const profileHandlers: ActionHandlers<keyof typeof profileActions> = {};
