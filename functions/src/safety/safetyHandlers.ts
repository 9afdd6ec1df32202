import type { safetyActions } from "../../../domain/actions/safetyActions";
import type { ActionHandlers } from "../core/ActionHandlers";
import { blockUser } from "./blockUser";
import { reportCompanionMessage } from "./reportCompanionMessage";
import { reportUser } from "./reportUser";
import { unblockUser } from "./unblockUser";

export const safetyHandlers: ActionHandlers<keyof typeof safetyActions> = {
  blockUser,
  reportCompanionMessage,
  reportUser,
  unblockUser,
};
