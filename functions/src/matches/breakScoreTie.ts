import type { ServerContext } from "../core/context";
import { listData } from "../core/documents";
import { addDescriptor, calculateSimilarity } from "../visualRefs/descriptors";
import type { Recipient } from "./recipients";

// Each compared candidate costs one read.
const MAX_COMPARED_CANDIDATE_COUNT = 5;

/** After a downgrade, only the oldest references within the limit count. */
async function getActiveDescriptorSum(context: ServerContext, { state, usage, limits }: Recipient): Promise<number[]> {
  const limit = limits.quotas.visualRefs;
  if (limit === null || usage.visualRefCount <= limit) {
    return state.visualDescriptorSum ?? [];
  }

  const ownRefs = context.getCollection("visualRefs").where("userId", "==", state.userId);
  const activeRefs = listData(await ownRefs.orderBy("createdAt").limit(limit).get());
  return activeRefs.map(({ descriptor }) => descriptor).reduce(addDescriptor, []);
}

/**
 * Returns the one of `tiedUserIds` whose first photo is most like the recipient's visual references, the first one
 * if there are no references, and undefined if `tiedUserIds` is empty.
 */
export async function breakScoreTie(
  context: ServerContext,
  recipient: Recipient,
  tiedUserIds: string[],
): Promise<string | undefined> {
  if (tiedUserIds.length < 2 || recipient.usage.visualRefCount === 0) {
    return tiedUserIds[0];
  }

  const userIds = tiedUserIds.slice(0, MAX_COMPARED_CANDIDATE_COUNT);
  const [descriptorSum, photos] = await Promise.all([
    getActiveDescriptorSum(context, recipient),
    context.getCollection("photos").where("userId", "in", userIds).where("order", "==", 1).get(),
  ]);
  const similarities = new Map(
    listData(photos).map(({ userId, descriptor }) => [userId, calculateSimilarity(descriptorSum, descriptor)]),
  );
  // A candidate with no photo is neither like nor unlike the references.
  return userIds.sort((left, right) => (similarities.get(right) ?? 0) - (similarities.get(left) ?? 0))[0];
}
