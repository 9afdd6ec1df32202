import type { companionActions } from "../../../domain/actions/companionActions";
import type { ActionHandlers } from "../core/ActionHandlers";
import { clearCompanionChat } from "./clearCompanionChat";
import { draftOpeners } from "./draftOpeners";
import { sendCompanionMessage } from "./sendCompanionMessage";

export const companionHandlers: ActionHandlers<keyof typeof companionActions> = {
  clearCompanionChat,
  draftOpeners,
  sendCompanionMessage,
};
