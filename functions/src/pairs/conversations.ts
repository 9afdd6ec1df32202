import type { Transaction } from "firebase-admin/firestore";

import type { Pair } from "../../../domain/models/pair";
import type { PlannedDate } from "../../../domain/models/plannedDate";
import type { ServerContext } from "../core/context";

/** Creates the conversation of a pair that has none, and returns its id. */
export function createConversation(
  context: ServerContext,
  transaction: Transaction,
  plannedDate: PlannedDate,
  { open }: { open: boolean },
): string {
  const conversationRef = context.getCollection("conversations").doc();
  transaction.create(conversationRef, {
    id: conversationRef.id,
    memberIds: plannedDate.memberIds,
    firstNames: plannedDate.firstNames,
    dateId: plannedDate.id,
    venueName: plannedDate.venue.name,
    metAt: plannedDate.startAt,
    open,
    lastMessage: null,
    lastActivityAt: context.clock.getCurrentTimeMs(),
  });
  return conversationRef.id;
}

/** Opens or closes the pair's conversation, if it has one. */
export function updateConversation(
  context: ServerContext,
  transaction: Transaction,
  { conversationId }: Pair,
  { open }: { open: boolean },
): void {
  if (conversationId !== null) {
    transaction.update(context.getCollection("conversations").doc(conversationId), { open });
  }
}
