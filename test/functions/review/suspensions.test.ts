import type { User } from "@/domain/models/user";
import { createMember, createUser, createVenue } from "@/test/factories/accounts";
import { createCompletedDate, createConfirmedDate } from "@/test/factories/dates";
import { createMatch } from "@/test/factories/matches";
import { createApprovedArticle, createApprovedCoach, createReviewer, suspendUser } from "@/test/factories/partners";
import { getDocument, listDocuments } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";
import { START_TIME_MS } from "@/test/support/startTime";

const server = setUpTestServer();
const reason = "Harassed another member.";

async function createOpenReport() {
  const [reporterId, userId] = await Promise.all([createMember(server), createMember(server, { firstName: "Theo" })]);
  await createMatch(server, reporterId, userId);
  await runAction(server, reporterId, "reportUser", { userId, reason: "harassment", details: "" });
  const [report] = await listDocuments(server, "reports");
  return { reporterId, userId, reportId: String(report?.id), reviewerId: await createReviewer(server) };
}

async function liftSuspension(userId: string) {
  await runAction(server, await createReviewer(server), "liftSuspension", { userId });
}

describe("suspendUser", () => {
  it("records the suspension for reviewers", async () => {
    const { reviewerId, userId, reportId } = await createOpenReport();

    await runAction(server, reviewerId, "suspendUser", { userId, reportId, reason });

    expect(await listDocuments(server, "suspensions")).toEqual([
      { userId, role: "member", displayName: "Theo", reason, suspendedAt: START_TIME_MS },
    ]);
  });

  it("actions the report", async () => {
    const { reviewerId, userId, reportId } = await createOpenReport();

    await runAction(server, reviewerId, "suspendUser", { userId, reportId, reason });

    expect(await getDocument(server, "reports", reportId)).toMatchObject({ status: "actioned" });
  });

  it("actions a report about an account that is already suspended", async () => {
    const { reviewerId, userId, reportId } = await createOpenReport();
    await suspendUser(server, userId);

    await runAction(server, reviewerId, "suspendUser", { userId, reportId, reason });

    expect(await getDocument(server, "reports", reportId)).toMatchObject({ status: "actioned" });
  });

  it("logs once when it is repeated", async () => {
    const { reviewerId, userId, reportId } = await createOpenReport();

    await runAction(server, reviewerId, "suspendUser", { userId, reportId, reason });
    await runAction(server, reviewerId, "suspendUser", { userId, reportId, reason });

    expect(await listDocuments(server, "reviewLog")).toMatchObject([{ action: "suspend", reviewerId, reason }]);
  });

  it("stops the actions of a session that is signed in", async () => {
    const userId = await createMember(server);
    await suspendUser(server, userId);

    const result = runAction(server, userId, "setMatchingPaused", { paused: true });

    await expect(result).rejects.toMatchObject({ reason: "accountInactive" });
  });

  it("cancels an upcoming date", async () => {
    const { senderId, dateId } = await createConfirmedDate(server);

    await suspendUser(server, senderId);

    expect(await getDocument(server, "dates", dateId)).toMatchObject({ status: "cancelled" });
  });

  it("unlists a venue", async () => {
    const venue = await createVenue(server);

    await suspendUser(server, venue.ownerId);

    expect(await getDocument(server, "venues", venue.id)).toMatchObject({ isListed: false });
  });

  it("keeps the status of a deleting account", async () => {
    const userId = await createUser(server, { status: "deleting" });

    await suspendUser(server, userId);

    expect(await getDocument(server, "users", userId)).toMatchObject({
      status: "deleting",
      suspendedAt: START_TIME_MS,
    });
  });

  it("rejects a report about another user", async () => {
    const { reviewerId, reporterId, reportId } = await createOpenReport();

    const result = runAction(server, reviewerId, "suspendUser", { userId: reporterId, reportId, reason });

    await expect(result).rejects.toMatchObject({ reason: "invalidInput" });
  });

  it("rejects a report that has been dismissed", async () => {
    const { reviewerId, userId, reportId } = await createOpenReport();
    await runAction(server, reviewerId, "dismissReport", { reportId });

    const result = runAction(server, reviewerId, "suspendUser", { userId, reportId, reason });

    await expect(result).rejects.toMatchObject({ reason: "alreadyDecided" });
  });

  it("rejects a reviewer as the target", async () => {
    await expect(suspendUser(server, await createReviewer(server))).rejects.toMatchObject({
      reason: "targetIsReviewer",
    });
  });
});

describe("liftSuspension", () => {
  it.each<[string, Partial<User>]>([
    ["active", {}],
    ["registering", { status: "registering", birthDate: null, consentedAt: null, onboardedAt: null }],
    ["deleting", { status: "deleting" }],
  ])("returns an account to status=%s", async (status, overrides) => {
    const userId = await createUser(server, overrides);
    await suspendUser(server, userId);

    await liftSuspension(userId);

    expect(await getDocument(server, "users", userId)).toMatchObject({ status, suspendedAt: null });
  });

  it("removes the account from the list of suspensions", async () => {
    const userId = await createMember(server);
    await suspendUser(server, userId);

    await liftSuspension(userId);

    expect(await listDocuments(server, "suspensions")).toEqual([]);
  });

  it("lists a coach's articles again", async () => {
    const coachId = await createApprovedCoach(server);
    const articleId = await createApprovedArticle(server, coachId);
    await suspendUser(server, coachId);
    expect(await getDocument(server, "articles", articleId)).toMatchObject({ isListed: false });

    await liftSuspension(coachId);

    expect(await getDocument(server, "articles", articleId)).toMatchObject({ isListed: true });
  });

  it("opens the conversation that the suspension closed", async () => {
    const { senderId, conversationId } = await createCompletedDate(server);
    await suspendUser(server, senderId);
    expect(await getDocument(server, "conversations", conversationId)).toMatchObject({ open: false });

    await liftSuspension(senderId);

    expect(await getDocument(server, "conversations", conversationId)).toMatchObject({ open: true });
  });

  it("logs once when it is repeated", async () => {
    const userId = await createMember(server);
    await suspendUser(server, userId);

    await liftSuspension(userId);
    await liftSuspension(userId);

    const entries = await listDocuments(server, "reviewLog");
    expect(entries.filter(({ action }) => action === "liftSuspension")).toHaveLength(1);
  });
});

describe("dismissReport", () => {
  it("closes the report", async () => {
    const { reviewerId, reportId } = await createOpenReport();

    await runAction(server, reviewerId, "dismissReport", { reportId });

    expect(await getDocument(server, "reports", reportId)).toMatchObject({ status: "dismissed" });
  });

  it("logs once when it is repeated", async () => {
    const { reviewerId, reportId } = await createOpenReport();

    await runAction(server, reviewerId, "dismissReport", { reportId });
    await runAction(server, reviewerId, "dismissReport", { reportId });

    expect(await listDocuments(server, "reviewLog")).toMatchObject([{ action: "dismissReport", targetId: reportId }]);
  });

  it("rejects a report that has been actioned", async () => {
    const { reviewerId, userId, reportId } = await createOpenReport();
    await runAction(server, reviewerId, "suspendUser", { userId, reportId, reason });

    const result = runAction(server, reviewerId, "dismissReport", { reportId });

    await expect(result).rejects.toMatchObject({ reason: "alreadyDecided" });
  });

  it("rejects the reported user, even with the reviewer role", async () => {
    const { userId, reportId } = await createOpenReport();
    await server.getCollection("users").doc(userId).update({ role: "reviewer" });

    const result = runAction(server, userId, "dismissReport", { reportId });

    await expect(result).rejects.toMatchObject({ reason: "conflictOfInterest" });
  });
});
