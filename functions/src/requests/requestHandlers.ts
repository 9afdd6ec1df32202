import type { requestActions } from "../../../domain/actions/requestActions";
import type { ActionHandlers } from "../core/ActionHandlers";
import { acceptDateRequest } from "./acceptDateRequest";
import { cancelDateRequest } from "./cancelDateRequest";
import { declineDateRequest } from "./declineDateRequest";
import { getRequestEligibility } from "./getRequestEligibility";
import { sendDateRequest } from "./sendDateRequest";

export const requestHandlers: ActionHandlers<keyof typeof requestActions> = {
  acceptDateRequest,
  cancelDateRequest,
  declineDateRequest,
  getRequestEligibility,
  sendDateRequest,
};
