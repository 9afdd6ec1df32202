import { FieldValue, type Transaction } from "firebase-admin/firestore";

import type { Pair } from "../../../domain/models/pair";
import { getOtherUserId } from "../../../domain/participants";
import type { ServerContext } from "../core/context";

/** Stops introductions between the two members. Save `pair` in the same transaction: erasure finds exclusions by it. */
export function excludeFromMatching(context: ServerContext, transaction: Transaction, pair: Pair): void {
  for (const userId of pair.memberIds) {
    const excludedUserIds = FieldValue.arrayUnion(getOtherUserId(pair, userId));
    transaction.set(context.getCollection("matchStates").doc(userId), { userId, excludedUserIds }, { merge: true });
  }
}
