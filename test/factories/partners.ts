import { randomUUID } from "node:crypto";

import type { ActionInput } from "@/domain/actions";
import type { ArticleContent, CoachDetails } from "@/domain/models/coach";
import type { Venue } from "@/domain/models/venue";
import { ARTICLE_ID_PREFIX } from "@/domain/partnerSchemas";

import { ARTICLE_CONTENT, COACH_DETAILS, VENUE_INPUT } from "../builders/partners";
import { getDocument } from "../support/documents";
import { runAction } from "../support/runAction";
import type { TestServer } from "../support/TestServer";
import { createUser } from "./accounts";

interface UserOptions {
  /** The id of the new account. */
  userId?: string;
}

interface ReviewOptions {
  /** Defaults to a new reviewer. */
  reviewerId?: string;
}

/** Returns the user id. */
export function createReviewer(server: TestServer, { userId = randomUUID() }: UserOptions = {}): Promise<string> {
  return createUser(server, { id: userId, role: "reviewer" });
}

/** Creates an account that has accepted the terms and not applied yet, and returns the user id. */
export function createApplicant(
  server: TestServer,
  requestedRole: "venue" | "coach",
  userId: string = randomUUID(),
): Promise<string> {
  return createUser(server, { id: userId, requestedRole, onboardedAt: null });
}

/** Approves the latest revision. */
export async function approveSubmission(server: TestServer, submissionId: string, reviewerId?: string): Promise<void> {
  const { revisionId } = await getDocument(server, "submissions", submissionId);
  const input = { submissionId, revisionId };
  await runAction(server, reviewerId ?? (await createReviewer(server)), "approveSubmission", input);
}

/** Rejects the latest revision. */
export async function rejectSubmission(server: TestServer, submissionId: string, reason: string): Promise<void> {
  const { revisionId } = await getDocument(server, "submissions", submissionId);
  await runAction(server, await createReviewer(server), "rejectSubmission", { submissionId, revisionId, reason });
}

/** The position must lie near the real city, so it defaults to Bristol and not to `server.city`. */
export async function createPendingVenue(
  server: TestServer,
  { userId, ...overrides }: UserOptions & Partial<ActionInput<"applyAsVenue">> = {},
): Promise<Venue> {
  const ownerId = await createApplicant(server, "venue", userId);
  await runAction(server, ownerId, "applyAsVenue", { ...VENUE_INPUT, coverPhotoBase64: null, ...overrides });
  const { venueId } = await getDocument(server, "users", ownerId);
  return getDocument(server, "venues", String(venueId));
}

/** Returns the user id, which is the id of the coach and of the submission too. */
export async function createPendingCoach(
  server: TestServer,
  { userId, ...overrides }: UserOptions & Partial<CoachDetails> = {},
): Promise<string> {
  const coachId = await createApplicant(server, "coach", userId);
  await runAction(server, coachId, "applyAsCoach", { ...COACH_DETAILS, ...overrides });
  return coachId;
}

export async function createApprovedCoach(
  server: TestServer,
  { reviewerId, ...options }: UserOptions & ReviewOptions & Partial<CoachDetails> = {},
): Promise<string> {
  const coachId = await createPendingCoach(server, options);
  await approveSubmission(server, coachId, reviewerId);
  return coachId;
}

/** Returns the article id, which is the id of the submission too. */
export async function createPendingArticle(
  server: TestServer,
  coachId: string,
  overrides: Partial<ArticleContent> = {},
): Promise<string> {
  const articleId = ARTICLE_ID_PREFIX + randomUUID();
  await runAction(server, coachId, "submitArticle", { ...ARTICLE_CONTENT, ...overrides, articleId });
  return articleId;
}

export async function createApprovedArticle(
  server: TestServer,
  coachId: string,
  { reviewerId, ...overrides }: ReviewOptions & Partial<ArticleContent> = {},
): Promise<string> {
  const articleId = await createPendingArticle(server, coachId, overrides);
  await approveSubmission(server, articleId, reviewerId);
  return articleId;
}

/** Suspends `userId` without a report. */
export async function suspendUser(server: TestServer, userId: string): Promise<void> {
  const input = { userId, reportId: null, reason: "Scam or spam." };
  await runAction(server, await createReviewer(server), "suspendUser", input);
}
