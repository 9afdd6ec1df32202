import { ActionError } from "../../../domain/ActionError";
import type { DateStatus } from "../../../domain/models/plannedDate";
import { getPairId } from "../../../domain/pairs";
import { getOtherUserId } from "../../../domain/participants";
import { MINUTE_MS } from "../../../domain/time";
import type { ActionContext } from "../core/context";
import type { PromptDate } from "./prompts/PromptDate";
import { buildPromptProfile } from "./prompts/promptProfile";

const LIVE_STATUSES: DateStatus[] = ["held", "confirmed", "checkedIn"];

interface DateContext {
  otherUserId: string;
  promptDate: PromptDate;
}

/** Loads one of the caller's dates for a prompt. The date must be live, and the other member's summary readable. */
export async function getDateContext(context: ActionContext, dateId: string): Promise<DateContext> {
  const nowMs = context.clock.getCurrentTimeMs();
  const plannedDate = (await context.getCollection("dates").doc(dateId).get()).data();
  if (!plannedDate?.memberIds.includes(context.userId)) {
    throw new ActionError("notFound", `No date with dateId=${dateId} for the caller`);
  }

  const otherUserId = getOtherUserId(plannedDate, context.userId);
  const [summarySnapshot, pairSnapshot] = await Promise.all([
    context.getCollection("profileSummaries").doc(otherUserId).get(),
    context.getCollection("pairs").doc(getPairId(plannedDate.memberIds)).get(),
  ]);
  const otherSummary = summarySnapshot.data();
  const hasSummaryAccess = nowMs < (pairSnapshot.data()?.summaryAccessExpiresAt[context.userId] ?? 0);
  // One reason covers all three cases, so that the response does not disclose a block.
  if (!LIVE_STATUSES.includes(plannedDate.status) || otherSummary === undefined || !hasSummaryAccess) {
    throw new ActionError("dateNotLive", `dateId=${dateId} is not live: status=${plannedDate.status}`);
  }

  const promptDate: PromptDate = {
    otherMember: buildPromptProfile(otherSummary),
    venueName: plannedDate.venue.name,
    venueType: plannedDate.venue.type,
    minutesUntilStart: Math.round((plannedDate.startAt - nowMs) / MINUTE_MS),
  };
  return { otherUserId, promptDate };
}
