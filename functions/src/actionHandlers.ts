import type { ActionName } from "../../domain/actions";
import { accountHandlers } from "./account/accountHandlers";
import { bookingHandlers } from "./booking/bookingHandlers";
import { checkInHandlers } from "./checkIn/checkInHandlers";
import { companionHandlers } from "./companion/companionHandlers";
import type { ActionHandlers } from "./core/ActionHandlers";
import { feedbackHandlers } from "./feedback/feedbackHandlers";
import { matchHandlers } from "./matches/matchHandlers";
import { membershipHandlers } from "./membership/membershipHandlers";
import { orderHandlers } from "./orders/orderHandlers";
import { partnerHandlers } from "./partners/partnerHandlers";
import { profileHandlers } from "./profile/profileHandlers";
import { requestHandlers } from "./requests/requestHandlers";
import { reviewHandlers } from "./review/reviewHandlers";
import { safetyHandlers } from "./safety/safetyHandlers";
import { signInHandlers } from "./signIn/signInHandlers";
import { slotHandlers } from "./slots/slotHandlers";

export const ACTION_HANDLERS: ActionHandlers<ActionName> = {
  ...accountHandlers,
  ...bookingHandlers,
  ...checkInHandlers,
  ...companionHandlers,
  ...feedbackHandlers,
  ...matchHandlers,
  ...membershipHandlers,
  ...orderHandlers,
  ...partnerHandlers,
  ...profileHandlers,
  ...requestHandlers,
  ...reviewHandlers,
  ...safetyHandlers,
  ...signInHandlers,
  ...slotHandlers,
};
