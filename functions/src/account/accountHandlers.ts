import type { accountActions } from "../../../domain/actions/accountActions";
import type { ActionHandlers } from "../core/ActionHandlers";
import { setEmailNotifications } from "./setEmailNotifications";
import { setMatchingPaused } from "./setMatchingPaused";

export const accountHandlers: ActionHandlers<keyof typeof accountActions> = {
  setEmailNotifications,
  setMatchingPaused,
};
