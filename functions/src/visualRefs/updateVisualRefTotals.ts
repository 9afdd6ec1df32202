import { FieldValue, type Transaction } from "firebase-admin/firestore";

import type { ActionContext } from "../core/context";
import { requireData } from "../core/documents";
import { addDescriptor } from "./descriptors";

/** Adds a reference to the caller's count and descriptor sum, or subtracts one. It reads, so call it before any write. */
export async function updateVisualRefTotals(
  context: ActionContext,
  transaction: Transaction,
  descriptor: number[],
  sign: 1 | -1,
): Promise<void> {
  const stateRef = context.getCollection("matchStates").doc(context.userId);
  const { visualDescriptorSum = [] } = requireData(await transaction.get(stateRef));
  const signedDescriptor = descriptor.map((value) => sign * value);

  transaction.update(stateRef, { visualDescriptorSum: addDescriptor(visualDescriptorSum, signedDescriptor) });
  transaction.update(context.getCollection("usage").doc(context.userId), {
    visualRefCount: FieldValue.increment(sign),
  });
}
