import type { Role } from "@/domain/models/user";
import { ARTICLE_CONTENT, COACH_DETAILS } from "@/test/builders/partners";
import { createUser } from "@/test/factories/accounts";
import { createAcceptedRequest } from "@/test/factories/dates";
import {
  approveSubmission,
  createApprovedArticle,
  createApprovedCoach,
  createPendingArticle,
  createPendingCoach,
  createPendingVenue,
  createReviewer,
  rejectSubmission,
  suspendUser,
} from "@/test/factories/partners";
import { createSlot } from "@/test/factories/slots";
import { getDocument, listDocuments, listNotificationTypes } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";
import { START_TIME_MS } from "@/test/support/startTime";

const server = setUpTestServer();

async function getRevision(submissionId: string) {
  return { submissionId, revisionId: (await getDocument(server, "submissions", submissionId)).revisionId };
}

describe("approveSubmission", () => {
  it("lists a venue", async () => {
    const { id } = await createPendingVenue(server);

    await approveSubmission(server, id);

    expect(await getDocument(server, "venues", id)).toMatchObject({ reviewStatus: "approved", isListed: true });
  });

  it("logs the reviewer and the revision", async () => {
    const coachId = await createPendingCoach(server);
    const reviewerId = await createReviewer(server);
    const { revisionId } = await getRevision(coachId);

    await approveSubmission(server, coachId, reviewerId);

    expect(await listDocuments(server, "reviewLog")).toMatchObject([
      { action: "approve", reviewerId, subjectUserId: coachId, revisionId, createdAt: START_TIME_MS },
    ]);
  });

  it("notifies the owner once when it is repeated", async () => {
    const coachId = await createApprovedCoach(server);

    await approveSubmission(server, coachId);

    expect(await listNotificationTypes(server, coachId)).toEqual(["reviewApproved"]);
  });

  it("does not list an article while its coach is pending", async () => {
    const articleId = await createApprovedArticle(server, await createPendingCoach(server));

    expect(await getDocument(server, "articles", articleId)).toMatchObject({ isListed: false });
  });

  it("lists only the approved articles of a coach with the coach", async () => {
    const coachId = await createPendingCoach(server);
    const approvedArticleId = await createApprovedArticle(server, coachId);
    await createPendingArticle(server, coachId);

    await approveSubmission(server, coachId);

    const articles = await listDocuments(server, "articles");
    expect(articles.filter(({ isListed }) => isListed)).toMatchObject([{ id: approvedArticleId }]);
  });

  it("keeps the publication time of an edited article", async () => {
    const coachId = await createApprovedCoach(server);
    const articleId = await createApprovedArticle(server, coachId);
    server.clock.advanceTime({ days: 1 });
    await runAction(server, coachId, "submitArticle", { ...ARTICLE_CONTENT, articleId, title: "Edited" });

    await approveSubmission(server, articleId);

    expect(await getDocument(server, "articles", articleId)).toMatchObject({
      title: "Edited",
      publishedAt: START_TIME_MS,
    });
  });

  it("does not list the venue of a suspended owner", async () => {
    const venue = await createPendingVenue(server);
    await suspendUser(server, venue.ownerId);

    await approveSubmission(server, venue.id);

    expect(await getDocument(server, "venues", venue.id)).toMatchObject({ isListed: false });
  });

  it("rejects a revision that the owner has replaced", async () => {
    const coachId = await createPendingCoach(server);
    const seenRevision = await getRevision(coachId);
    await runAction(server, coachId, "submitCoachProfile", { ...COACH_DETAILS, bio: "Unreviewed." });

    const result = runAction(server, await createReviewer(server), "approveSubmission", seenRevision);

    await expect(result).rejects.toMatchObject({ reason: "revisionChanged" });
  });

  it("rejects a revision of an article that was deleted and created again", async () => {
    const coachId = await createApprovedCoach(server);
    const articleId = await createPendingArticle(server, coachId);
    const seenRevision = await getRevision(articleId);
    await runAction(server, coachId, "deleteArticle", { articleId });
    await runAction(server, coachId, "submitArticle", { ...ARTICLE_CONTENT, articleId, body: "Unreviewed." });

    const result = runAction(server, await createReviewer(server), "approveSubmission", seenRevision);

    await expect(result).rejects.toMatchObject({ reason: "revisionChanged" });
  });

  it("rejects a revision that another reviewer has rejected", async () => {
    const coachId = await createPendingCoach(server);
    await rejectSubmission(server, coachId, "Add your training.");

    await expect(approveSubmission(server, coachId)).rejects.toMatchObject({ reason: "alreadyDecided" });
  });

  it.each<Role>(["member", "venue", "coach"])("rejects a caller with role=%s", async (role) => {
    const coachId = await createPendingCoach(server);

    const result = approveSubmission(server, coachId, await createUser(server, { role }));

    await expect(result).rejects.toMatchObject({ reason: "permissionDenied" });
  });

  it("rejects the owner, even with the reviewer role", async () => {
    const coachId = await createPendingCoach(server);
    await server.getCollection("users").doc(coachId).update({ role: "reviewer" });

    await expect(approveSubmission(server, coachId, coachId)).rejects.toMatchObject({ reason: "conflictOfInterest" });
  });
});

describe("rejectSubmission", () => {
  it("stores the reason on an application", async () => {
    const { id } = await createPendingVenue(server);

    await rejectSubmission(server, id, "Check the address.");

    expect(await getDocument(server, "venues", id)).toMatchObject({
      reviewStatus: "rejected",
      rejectReason: "Check the address.",
      isListed: false,
    });
  });

  it("notifies the owner", async () => {
    const coachId = await createPendingCoach(server);

    await rejectSubmission(server, coachId, "Add your training.");

    expect(await listNotificationTypes(server, coachId)).toEqual(["reviewRejected"]);
  });

  it("logs the reason once when it is repeated", async () => {
    const coachId = await createPendingCoach(server);

    await rejectSubmission(server, coachId, "Add your training.");
    await rejectSubmission(server, coachId, "Add your training.");

    expect(await listDocuments(server, "reviewLog")).toMatchObject([
      { action: "reject", reason: "Add your training." },
    ]);
  });

  it("requires a reason", async () => {
    const coachId = await createPendingCoach(server);

    await expect(rejectSubmission(server, coachId, "  ")).rejects.toMatchObject({ reason: "invalidInput" });
  });
});

describe.each(["pending", "rejected"])("a %s venue", (reviewStatus) => {
  async function createUnapprovedSlot() {
    const { requestId, senderId, startAt } = await createAcceptedRequest(server);
    const venue = await createPendingVenue(server);
    const tables = [{ id: "bar", name: "Bar" }];
    await server.getCollection("venues").doc(venue.id).update({ tables });
    if (reviewStatus === "rejected") {
      await rejectSubmission(server, venue.id, "Check the address.");
    }
    return { requestId, senderId, slotId: await createSlot(server, { ...venue, tables }, startAt) };
  }

  it("is not offered to a member", async () => {
    const { requestId, senderId } = await createUnapprovedSlot();

    const page = await runAction(server, senderId, "listAvailableSlots", { requestId, venueType: null, cursor: null });

    expect(page.venues.map(({ venue }) => venue.name)).toEqual(["Marlowe’s"]);
  });

  it("cannot be booked", async () => {
    const { requestId, senderId, slotId } = await createUnapprovedSlot();

    const result = runAction(server, senderId, "holdSlot", { requestId, slotId });

    await expect(result).rejects.toMatchObject({ reason: "slotNotBookable" });
  });
});
