import type { DocumentReference } from "firebase-admin/firestore";

import type { Match } from "../../../domain/models/match";
import type { MemberIds } from "../../../domain/models/pair";
import type { ServerContext } from "../core/context";

/** Returns the unanswered matches between the two members, in either direction. */
export async function listNewMatchRefs(
  context: ServerContext,
  memberIds: MemberIds,
): Promise<DocumentReference<Match, Match>[]> {
  const matches = await context
    .getCollection("matches")
    .where("deliveredTo", "in", memberIds)
    .where("userB", "in", memberIds)
    .where("status", "==", "new")
    .get();
  return matches.docs.map(({ ref }) => ref);
}

/** Marks the unanswered matches between the two members as passed, so that neither is offered a stale introduction. */
export async function closeNewMatches(context: ServerContext, memberIds: MemberIds): Promise<void> {
  const matchRefs = await listNewMatchRefs(context, memberIds);
  await Promise.all(matchRefs.map((matchRef) => matchRef.update({ status: "passed" })));
}
