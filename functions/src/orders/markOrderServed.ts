import type { ActionInput } from "../../../domain/actions";
import type { ActionContext } from "../core/context";
import { closePaidOrder } from "./closePaidOrder";

export function markOrderServed(context: ActionContext, { orderId }: ActionInput<"markOrderServed">): Promise<void> {
  return closePaidOrder(context, orderId, { status: "served", reconcileAt: null });
}
