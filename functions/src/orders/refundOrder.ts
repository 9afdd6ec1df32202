import type { ActionInput } from "../../../domain/actions";
import type { ActionContext } from "../core/context";
import { getCallerVenueId } from "../core/getCallerVenueId";
import { requirePayments } from "./callPayments";
import { closePaidOrder } from "./closePaidOrder";
import { attemptRefund } from "./completeRefund";
import { MIN_RECONCILE_DELAY_MS } from "./getChargeUpdate";

/** Records the refund before it calls the vendor, so that the order cannot also be served and the refund is not lost. */
export async function refundOrder(context: ActionContext, { orderId }: ActionInput<"refundOrder">): Promise<void> {
  requirePayments(context);
  const reconcileAt = context.clock.getCurrentTimeMs() + MIN_RECONCILE_DELAY_MS;

  await closePaidOrder(context, { orderId, venueId: getCallerVenueId(context) }, { status: "refunded", reconcileAt });
  await attemptRefund(context, orderId);
}
