import { createFakeReceipt } from "@/dev/fakes/createFakeReceiptVerifier";
import { WEEKLY_LIMITS_DOCUMENT_ID } from "@/domain/limits";
import type { Role } from "@/domain/models/user";
import type { Venue } from "@/domain/models/venue";
import { DAY_MS, HOUR_MS } from "@/domain/time";
import { requestSignInCode } from "@/functions/src/signIn/requestSignInCode";
import { NEW_USER_FIELDS } from "@/test/builders/registration";
import { createMember, createUser, createVenue } from "@/test/factories/accounts";
import { draftOpeners, sendCompanionMessage } from "@/test/factories/companion";
import {
  createAcceptedRequest,
  createCheckedInDate,
  createCompletedDate,
  createConfirmedDate,
  createHeldDate,
  createPendingRequest,
} from "@/test/factories/dates";
import { submitFeedback } from "@/test/factories/feedback";
import { createMatch, createVisualRef } from "@/test/factories/matches";
import { createMessage } from "@/test/factories/messages";
import { createMenuItem, placeOrder } from "@/test/factories/orders";
import {
  createApplicant,
  createApprovedArticle,
  createApprovedCoach,
  createPendingArticle,
  createReviewer,
  suspendUser,
} from "@/test/factories/partners";
import { addProfilePhoto } from "@/test/factories/photos";
import { getDocument, listDocuments } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import type { TestServer } from "@/test/support/TestServer";

/** The active callers of the access matrices. Each name is also the caller's user id. */
export const ROLES_BY_CALLER = {
  owner: "member",
  matchedMember: "member",
  stranger: "member",
  venue: "venue",
  otherVenue: "venue",
  coach: "coach",
  otherCoach: "coach",
  reviewer: "reviewer",
} satisfies Record<string, Role>;

export type Caller = keyof typeof ROLES_BY_CALLER;

export const CALLERS = Object.keys(ROLES_BY_CALLER) as Caller[];
export const INACTIVE_STATUSES = ["underage", "suspended", "deleting"] as const;
export const VENUE_ID = "marlowes";
/** Part of every text that only `owner` may read. */
export const PRIVATE_TEXT = "private-text-marker";

async function createCallers(server: TestServer): Promise<Venue> {
  const reviewerId = await createReviewer(server, { userId: "reviewer" });
  await createMember(server, { userId: "owner" });
  await createMember(server, { userId: "matchedMember", tier: "plus" });
  await createMember(server, { userId: "stranger" });
  await createApprovedCoach(server, { userId: "coach", reviewerId });
  await createApprovedCoach(server, { userId: "otherCoach", reviewerId });
  await createUser(server, { ...NEW_USER_FIELDS, id: "registrant", birthDate: "1996-05-17" });
  await createApplicant(server, "venue", "venueApplicant");
  await createApplicant(server, "coach", "coachApplicant");
  await createVenue(server, { ownerId: "otherVenue" });
  return createVenue(server, { id: VENUE_ID, ownerId: "venue" });
}

async function createPrivateData(server: TestServer) {
  const expiresAt = server.clock.getCurrentTimeMs() + 365 * DAY_MS;
  const receipt = createFakeReceipt({ subscriptionId: "subscription", tier: "pro", period: "year", expiresAt });
  await runAction(server, "owner", "redeemReceipt", { receipt });
  await sendCompanionMessage(server, "owner", PRIVATE_TEXT);
  const companionMessages = await listDocuments(server, "companionMessages");

  return {
    receipt,
    photoId: await addProfilePhoto(server, "owner"),
    visualRefId: await createVisualRef(server, "owner"),
    companionReplyId: String(companionMessages.find(({ author }) => author === "companion")?.id),
  };
}

async function createMeeting(server: TestServer, venue: Venue) {
  const members = { senderId: "owner", recipientId: "matchedMember" };
  const { dateId, conversationId } = await createCompletedDate(server, { ...members, venue });
  await submitFeedback(server, "owner", dateId, { notes: PRIVATE_TEXT });
  await createMessage(server, conversationId, "owner", "Hello");
  const readMarker = { userId: "owner", conversationId, readAt: 0, isUnread: false };
  await server.getCollection("readMarkers").doc(`${conversationId}_owner`).set(readMarker);
}

/** `owner` has a request or a date in each state. Only the checked-in date is with `matchedMember`. */
async function createDates(server: TestServer, venue: Venue) {
  const startAt = server.clock.getCurrentTimeMs() + DAY_MS;
  const options = { recipientId: "owner", venue };
  const confirmed = await createConfirmedDate(server, { ...options, startAt: startAt + 2 * HOUR_MS });
  const checkedIn = await createCheckedInDate(server, { ...options, senderId: "matchedMember", startAt });
  // Ordering is still open for the checked-in date, and check-in is already open for the confirmed one.
  server.clock.advanceTime({ minutes: 105 });

  return {
    confirmed,
    checkedIn,
    held: await createHeldDate(server, { ...options, startAt: startAt + DAY_MS }),
    accepted: await createAcceptedRequest(server, { ...options, startAt: startAt + 2 * DAY_MS }),
    pending: await createPendingRequest(server, { ...options, startAt: startAt + 3 * DAY_MS }),
  };
}

async function createSafetyData(server: TestServer) {
  const [candidateId, blockedId] = [await createMember(server), await createMember(server)];
  await createMatch(server, "owner", blockedId);
  await runAction(server, "owner", "blockUser", { userId: blockedId });
  await suspendUser(server, blockedId);
  await runAction(server, "owner", "reportUser", { userId: "matchedMember", reason: "other", details: PRIVATE_TEXT });
  const [report] = await listDocuments(server, "reports");

  return {
    candidateId,
    blockedId,
    matchId: await createMatch(server, "owner", candidateId),
    reportId: String(report?.id),
  };
}

/** Creates every caller, and at least one document in every collection. They belong to `owner`, `venue` and `coach`. */
export async function createAccessFixture(server: TestServer) {
  const venue = await createCallers(server);
  const privateData = await createPrivateData(server);
  await createMeeting(server, venue);
  const dates = await createDates(server, venue);
  await draftOpeners(server, "owner", dates.checkedIn.dateId);
  await createApprovedArticle(server, "coach", { reviewerId: "reviewer" });
  await requestSignInCode(server, { contact: "owner@example.com" }, "127.0.0.1");
  await server.getCollection("contacts").doc("contact-hash").set({ userId: "owner", isSuspended: false });
  await server.getCollection("config").doc(WEEKLY_LIMITS_DOCUMENT_ID).set({});
  const menuItem = await createMenuItem(server, venue);
  const articleId = await createPendingArticle(server, "coach");
  const { revisionId } = await getDocument(server, "submissions", articleId);

  return {
    ...privateData,
    ...dates,
    ...(await createSafetyData(server)),
    menuItem,
    articleId,
    revision: { submissionId: articleId, revisionId },
    orderId: await placeOrder(server, "owner", dates.checkedIn.dateId, [[menuItem, 1]]),
    tableCode: (await runAction(server, "venue", "getTableCode", {})).code,
  };
}

export type AccessFixture = Awaited<ReturnType<typeof createAccessFixture>>;
