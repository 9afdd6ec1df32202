import type { membershipActions } from "../../../domain/actions/membershipActions";
import type { ActionHandlers } from "../core/ActionHandlers";
import { getBillingStatus } from "./getBillingStatus";
import { redeemReceipt } from "./redeemReceipt";

export const membershipHandlers: ActionHandlers<keyof typeof membershipActions> = { getBillingStatus, redeemReceipt };
