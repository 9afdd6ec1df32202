import type { Transaction } from "firebase-admin/firestore";

import type { MemberIds, Pair } from "../../../domain/models/pair";
import { buildEmptyPair, calculateSummaryAccess, getPairId } from "../../../domain/pairs";
import type { ServerContext } from "../core/context";
import { readDocument } from "../core/readDocument";

/** Returns an empty pair if the two members have no history. The order of `memberIds` does not matter. */
export async function getPair(context: ServerContext, transaction: Transaction, memberIds: MemberIds): Promise<Pair> {
  const snapshot = await readDocument(transaction, context.getCollection("pairs").doc(getPairId(memberIds)));
  return snapshot.data() ?? buildEmptyPair(memberIds);
}

/** Reads outside any transaction. Returns null if the two members have no history. */
export async function findPair(context: ServerContext, memberIds: MemberIds): Promise<Pair | null> {
  const snapshot = await readDocument(context.firestore, context.getCollection("pairs").doc(getPairId(memberIds)));
  return snapshot.data() ?? null;
}

/** The only writer of pair documents: it keeps `summaryAccessExpiresAt` consistent with the other fields. */
export function savePair(context: ServerContext, transaction: Transaction, pair: Pair): void {
  const pairRef = context.getCollection("pairs").doc(getPairId(pair.memberIds));
  transaction.set(pairRef, { ...pair, summaryAccessExpiresAt: calculateSummaryAccess(pair) });
}
