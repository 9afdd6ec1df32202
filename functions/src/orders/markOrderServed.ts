import type { ActionInput } from "../../../domain/actions";
import type { ActionContext } from "../core/context";
import { getCallerVenueId } from "../core/getCallerVenueId";
import { closePaidOrder } from "./closePaidOrder";

export function markOrderServed(context: ActionContext, { orderId }: ActionInput<"markOrderServed">): Promise<void> {
  return closePaidOrder(
    context,
    { orderId, venueId: getCallerVenueId(context) },
    { status: "served", reconcileAt: null },
  );
}
