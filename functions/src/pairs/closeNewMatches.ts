import type { Match } from "../../../domain/models/match";
import type { MemberIds } from "../../../domain/models/pair";
import type { ServerContext } from "../core/context";

/** Gives `status` to the unanswered matches between the two members, so that neither is offered a stale introduction. */
export async function closeNewMatches(
  context: ServerContext,
  memberIds: MemberIds,
  status: Exclude<Match["status"], "new">,
): Promise<void> {
  const matches = await context
    .getCollection("matches")
    .where("deliveredTo", "in", memberIds)
    .where("userB", "in", memberIds)
    .where("status", "==", "new")
    .get();
  await Promise.all(matches.docs.map(({ ref }) => ref.update({ status })));
}
