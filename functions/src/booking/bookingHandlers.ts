import type { bookingActions } from "../../../domain/actions/bookingActions";
import type { ActionHandlers } from "../core/ActionHandlers";
import { cancelBooking } from "./cancelBooking";
import { cancelDate } from "./cancelDate";
import { confirmBooking } from "./confirmBooking";
import { countAvailableSlots } from "./countAvailableSlots";
import { declineBooking } from "./declineBooking";
import { holdSlot } from "./holdSlot";
import { listAvailableSlots } from "./listAvailableSlots";
import { setRunningLate } from "./setRunningLate";

export const bookingHandlers: ActionHandlers<keyof typeof bookingActions> = {
  cancelBooking,
  cancelDate,
  confirmBooking,
  countAvailableSlots,
  declineBooking,
  holdSlot,
  listAvailableSlots,
  setRunningLate,
};
