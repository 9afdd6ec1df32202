import type { ActionOutput } from "../../../domain/actions";
import type { ActionContext } from "../core/context";
import { callPayments } from "./callPayments";

export async function listPaymentMethods(context: ActionContext): Promise<ActionOutput<"listPaymentMethods">> {
  if (context.payments === null) {
    return { paymentMethods: null };
  }
  return { paymentMethods: await callPayments(context, (payments) => payments.listPaymentMethods(context.userId)) };
}
