import type { accountActions } from "../../../domain/actions/accountActions";
import type { ActionHandlers } from "../core/ActionHandlers";
import { exportUserData } from "./exportUserData";
import { requestDeletion } from "./requestDeletion";
import { setEmailNotifications } from "./setEmailNotifications";
import { setMatchingPaused } from "./setMatchingPaused";

export const accountHandlers: ActionHandlers<keyof typeof accountActions> = {
  exportUserData,
  requestDeletion,
  setEmailNotifications,
  setMatchingPaused,
};
