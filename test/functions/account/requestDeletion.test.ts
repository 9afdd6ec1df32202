import { processDeadlines } from "@/functions/src/deadlines/processDeadlines";
import { createMember, createUser } from "@/test/factories/accounts";
import {
  createCheckedInDate,
  createCompletedDate,
  createConfirmedDate,
  createPendingRequest,
} from "@/test/factories/dates";
import { createMenuItem, placeOrder } from "@/test/factories/orders";
import { createApprovedArticle, createApprovedCoach } from "@/test/factories/partners";
import { getDocument, listDocuments, listNotificationTypes } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";

const server = setUpTestServer();

function requestDeletion(userId: string) {
  return runAction(server, userId, "requestDeletion", {});
}

describe("requestDeletion", () => {
  it.each(["registering", "underage", "suspended", "active"] as const)(
    "accepts a %s account with no profile",
    async (status) => {
      const userId = await createUser(server, { status, onboardedAt: null });

      await requestDeletion(userId);

      expect(await getDocument(server, "users", userId)).toMatchObject({
        status: "deleting",
        statusEffectsDueAt: null,
      });
    },
  );

  it("removes the profile summary", async () => {
    await requestDeletion(await createMember(server));

    expect(await listDocuments(server, "profileSummaries")).toEqual([]);
  });

  it("removes the member from the candidates", async () => {
    await requestDeletion(await createMember(server));

    expect(await runAction(server, await createMember(server), "refreshMatches", {})).toMatchObject({
      status: "noCandidates",
    });
  });

  it("revokes the refresh tokens", async () => {
    const userId = await createMember(server);
    const revokeSpy = jest.spyOn(server.auth, "revokeRefreshTokens");

    await requestDeletion(userId);

    expect(revokeSpy).toHaveBeenCalledWith(userId);
  });

  it("cancels a pending request", async () => {
    const { recipientId, requestId } = await createPendingRequest(server);

    await requestDeletion(recipientId);

    expect(await getDocument(server, "dateRequests", requestId)).toMatchObject({ status: "cancelled", isLive: false });
  });

  it("frees the slot of a confirmed date", async () => {
    const { senderId, slotId } = await createConfirmedDate(server);

    await requestDeletion(senderId);

    expect(await getDocument(server, "slots", slotId)).toMatchObject({ state: "open", dateId: null });
  });

  it("notifies the other member and the venue of the cancelled date", async () => {
    const { senderId, recipientId, venue } = await createConfirmedDate(server);

    await requestDeletion(senderId);

    expect(await listNotificationTypes(server, recipientId)).toContain("dateCancelled");
    expect(await listNotificationTypes(server, venue.ownerId)).toContain("bookingCancelled");
  });

  it("closes the conversation", async () => {
    const { senderId, conversationId } = await createCompletedDate(server);

    await requestDeletion(senderId);

    expect(await getDocument(server, "conversations", conversationId)).toMatchObject({ open: false });
  });

  it("removes the first name from the other member's history", async () => {
    const { senderId, recipientId, dateId } = await createCompletedDate(server);

    await requestDeletion(senderId);

    expect((await getDocument(server, "dates", dateId)).firstNames).toEqual({ [recipientId]: "Theo" });
  });

  it("unlists a venue", async () => {
    const { venue } = await createPendingRequest(server);

    await requestDeletion(venue.ownerId);

    expect(await getDocument(server, "venues", venue.id)).toMatchObject({ isListed: false });
  });

  it("returns a venue's guests to the picker", async () => {
    const { venue, requestId } = await createConfirmedDate(server);

    await requestDeletion(venue.ownerId);

    expect(await getDocument(server, "dateRequests", requestId)).toMatchObject({
      isLive: true,
      dateId: null,
      releaseReason: "venueCancelled",
    });
  });

  it("refunds an order that the venue has not served", async () => {
    const { senderId, dateId, venue } = await createCheckedInDate(server);
    const orderId = await placeOrder(server, senderId, dateId, [[await createMenuItem(server, venue), 1]]);
    const refundSpy = jest.spyOn(server.payments, "refundCharge");

    await requestDeletion(venue.ownerId);
    await processDeadlines(server);

    expect(refundSpy.mock.calls).toEqual([[orderId]]);
  });

  it("unlists a coach's articles", async () => {
    const coachId = await createApprovedCoach(server);
    const articleId = await createApprovedArticle(server, coachId);

    await requestDeletion(coachId);

    expect(await getDocument(server, "articles", articleId)).toMatchObject({ isListed: false });
  });

  it("leaves interrupted effects for processDeadlines to finish", async () => {
    const { senderId, dateId } = await createConfirmedDate(server);
    jest.spyOn(server.firestore, "runTransaction").mockRejectedValueOnce(new Error("Injected interruption"));
    await expect(requestDeletion(senderId)).rejects.toThrow("Injected interruption");

    await processDeadlines(server);

    expect(await getDocument(server, "dates", dateId)).toMatchObject({ status: "cancelled" });
  });
});
