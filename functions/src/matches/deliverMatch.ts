import { getCellIdsInRange } from "../../../domain/geoCells";
import { buildProfileSummary } from "../../../domain/profileSummary";
import { MINUTE_MS } from "../../../domain/time";
import { generateMatchReason } from "../companion/generateMatchReason";
import type { ServerContext } from "../core/context";
import { breakScoreTie } from "./breakScoreTie";
import type { CellLoader } from "./candidateShards";
import { commitMatch } from "./commitMatch";
import { createEligibilityCheck } from "./createEligibilityCheck";
import { findBestCandidateIds } from "./findBestCandidateIds";
import { type DeliveryResult, getDeliveryRefusal, type Recipient, rescheduleDelivery } from "./recipients";

const SEARCH_RETRY_DELAY_MS = 15 * MINUTE_MS;

interface DeliveryOptions {
  loadCell: CellLoader;
  /** False when the member is looking at the screen that shows the match. */
  shouldNotify: boolean;
}

/** Yields the eligible candidates, best first. Each costs one scan of the loaded cells, and the first is rarely stale. */
async function* rankCandidateIds(
  context: ServerContext,
  recipient: Recipient,
  loadCell: CellLoader,
): AsyncGenerator<string> {
  const { profile, state } = recipient;
  const [cells, memorySnapshot] = await Promise.all([
    Promise.all(getCellIdsInRange(profile).map(loadCell)),
    context.getCollection("preferenceMemories").doc(profile.userId).get(),
  ]);
  const memory = memorySnapshot.data() ?? null;
  const excludedUserIds = [...(state.excludedUserIds ?? [])];

  function findNextCandidateId(): Promise<string | undefined> {
    const isEligible = createEligibilityCheck(profile, excludedUserIds, context.clock.getCurrentTimeMs());
    return breakScoreTie(context, recipient, findBestCandidateIds(cells, { profile, memory, isEligible }));
  }

  let candidateId = await findNextCandidateId();
  while (candidateId !== undefined) {
    yield candidateId;
    excludedUserIds.push(candidateId);
    candidateId = await findNextCandidateId();
  }
}

/** Returns null if the candidate has no summary, which a suspension or a deletion request removes. */
async function generateReason(
  context: ServerContext,
  { profile, limits }: Recipient,
  candidateId: string,
): Promise<string | null> {
  const candidateSummary = (await context.getCollection("profileSummaries").doc(candidateId).get()).data();
  if (candidateSummary === undefined) {
    return null;
  }
  const memberSummary = buildProfileSummary(profile, [], context.clock.getCurrentTimeMs());
  return generateMatchReason(context, memberSummary, candidateSummary, limits.modelTier);
}

/** Delivers the best eligible candidate if a match is due. `refreshMatches` and `deliverDueMatches` both use it. */
export async function deliverMatch(
  context: ServerContext,
  recipient: Recipient,
  { loadCell, shouldNotify }: DeliveryOptions,
): Promise<DeliveryResult> {
  const nowMs = context.clock.getCurrentTimeMs();
  const { state } = recipient;
  const refusal = getDeliveryRefusal(recipient, nowMs);
  if (refusal !== null) {
    return refusal;
  }
  if (state.searchRetryAt !== null && nowMs < state.searchRetryAt) {
    return { status: "noCandidates", nextAttemptAt: state.searchRetryAt };
  }

  for await (const candidateId of rankCandidateIds(context, recipient, loadCell)) {
    const reason = await generateReason(context, recipient, candidateId);
    const result =
      reason === null ? null : await commitMatch(context, recipient, { candidateId, reason, shouldNotify });
    if (result !== null) {
      return result;
    }
  }

  const searchRetryAt = nowMs + SEARCH_RETRY_DELAY_MS;
  await rescheduleDelivery(context, state, { searchRetryAt, deliveryDueAt: searchRetryAt });
  return { status: "noCandidates", nextAttemptAt: searchRetryAt };
}
