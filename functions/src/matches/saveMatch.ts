import { FieldValue, type Transaction } from "firebase-admin/firestore";

import { MATCH_LIFETIME_MS } from "../../../domain/models/match";
import type { Pair } from "../../../domain/models/pair";
import { getOtherUserId } from "../../../domain/participants";
import type { ServerContext } from "../core/context";
import { savePair } from "../pairs/pairs";

interface NewMatch {
  pair: Pair;
  recipientId: string;
  reason: string;
}

/** Writes the match, the recipient's access to the candidate's summary and the exclusion. Returns the match id. */
export function saveMatch(
  context: ServerContext,
  transaction: Transaction,
  { pair, recipientId, reason }: NewMatch,
): string {
  const deliveredAt = context.clock.getCurrentTimeMs();
  const candidateId = getOtherUserId(pair, recipientId);
  const matchRef = context.getCollection("matches").doc();

  transaction.create(matchRef, {
    id: matchRef.id,
    userA: recipientId,
    userB: candidateId,
    deliveredTo: recipientId,
    reason,
    deliveredAt,
    status: "new",
  });
  savePair(context, transaction, {
    ...pair,
    matchExpiresAt: { ...pair.matchExpiresAt, [recipientId]: deliveredAt + MATCH_LIFETIME_MS },
  });
  transaction.update(context.getCollection("matchStates").doc(recipientId), {
    excludedUserIds: FieldValue.arrayUnion(candidateId),
  });
  return matchRef.id;
}
