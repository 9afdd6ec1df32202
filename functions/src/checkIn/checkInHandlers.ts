import type { checkInActions } from "../../../domain/actions/checkInActions";
import type { ActionHandlers } from "../core/ActionHandlers";
import { checkIn } from "./checkIn";
import { getTableCode } from "./getTableCode";

export const checkInHandlers: ActionHandlers<keyof typeof checkInActions> = { checkIn, getTableCode };
