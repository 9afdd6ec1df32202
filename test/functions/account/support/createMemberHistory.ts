import { randomUUID } from "node:crypto";

import { createFakeReceipt } from "@/dev/fakes/createFakeReceiptVerifier";
import { createPortrait } from "@/dev/seed/createPortrait";
import type { Venue } from "@/domain/models/venue";
import { DAY_MS } from "@/domain/time";
import { createKeyedHash } from "@/functions/src/core/createKeyedHash";
import { requestSignInCode } from "@/functions/src/signIn/requestSignInCode";
import { verifySignInCode } from "@/functions/src/signIn/verifySignInCode";
import { buildProfile } from "@/test/builders/accounts";
import { createMember, createVenue } from "@/test/factories/accounts";
import { createCheckedInDate, createConfirmedDate, createPendingRequest } from "@/test/factories/dates";
import { createMessage } from "@/test/factories/messages";
import { createMenuItem, placeOrder } from "@/test/factories/orders";
import { createReviewer } from "@/test/factories/partners";
import { addProfilePhoto } from "@/test/factories/photos";
import type { createTestServer } from "@/test/support/createTestServer";
import { listDocuments } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";

type Server = ReturnType<typeof createTestServer>;

const EMAIL = "zenobia@example.com";
const FIRST_NAME = "Zenobia";

/** Part of every text that the member writes. */
export const OWN_TEXT = "own-text-marker";

/** Part of every text that another user writes. */
export const OTHER_TEXT = "other-text-marker";

/** Signs in with an emailed code, always with the same address, and returns the user id. */
export async function signInWithEmail(server: Server) {
  await requestSignInCode(server, { contact: EMAIL }, "127.0.0.1");
  const code = /\d{6}/.exec(server.mailSender.sentMails.at(-1)?.text ?? "")?.[0];
  await verifySignInCode(server, { contact: EMAIL, code }, "127.0.0.1");
  return String((await listDocuments(server, "users")).find(({ email }) => email === EMAIL)?.id);
}

async function registerMember(server: Server) {
  const userId = await signInWithEmail(server);
  await runAction(server, userId, "setBirthDate", { birthDate: "1994-04-23", timeZone: "Europe/London" });
  await runAction(server, userId, "acceptTerms", { requestedRole: "member" });
  await runAction(server, userId, "completeOnboarding", buildProfile(userId, { firstName: FIRST_NAME }));
  return userId;
}

async function createPrivateData(server: Server, userId: string) {
  const expiresAt = server.clock.getCurrentTimeMs() + 365 * DAY_MS;
  const receipt = createFakeReceipt({ subscriptionId: randomUUID(), tier: "pro", period: "year", expiresAt });
  await runAction(server, userId, "redeemReceipt", { receipt });

  const photoBase64 = (await createPortrait(1)).toString("base64");
  const replacedPhotoId = await addProfilePhoto(server, userId);
  await runAction(server, userId, "uploadProfilePhoto", { photoBase64, replacedPhotoId });
  await runAction(server, userId, "uploadVisualRef", { photoBase64 });

  await runAction(server, userId, "sendCompanionMessage", {
    clientMessageId: randomUUID(),
    dateId: null,
    body: OWN_TEXT,
  });
  const reply = (await listDocuments(server, "companionMessages")).find(
    (message) => message.userId === userId && message.author === "companion",
  );
  await runAction(server, userId, "reportCompanionMessage", {
    messageId: String(reply?.id),
    reason: "other",
    details: OWN_TEXT,
  });
}

/** Takes two members through a date at `venue`. Each prepares, orders, gives feedback and writes, using their own text. */
export async function createDateHistory(server: Server, venue: Venue, textsByUserId: Record<string, string>) {
  const [senderId, recipientId] = Object.keys(textsByUserId);
  const { dateId } = await createCheckedInDate(server, { senderId, recipientId, venue });
  const menuItem = await createMenuItem(server, venue, { name: `${venue.name} red` });

  for (const [userId, body] of Object.entries(textsByUserId)) {
    await runAction(server, userId, "draftOpeners", { dateId, draftId: randomUUID() });
    await runAction(server, userId, "sendCompanionMessage", { clientMessageId: randomUUID(), dateId, body });
    await placeOrder(server, userId, dateId, [[menuItem, 1]]);
  }
  for (const [userId, text] of Object.entries(textsByUserId).reverse()) {
    await runAction(server, userId, "submitFeedback", { dateId, met: true, rating: 5, again: true, notes: text });
    const conversationId = String(
      (await listDocuments(server, "conversations")).find((conversation) => conversation.dateId === dateId)?.id,
    );
    server.clock.advanceTime({ minutes: 1 });
    await createMessage(server, conversationId, userId, text);
    await server
      .getCollection("readMarkers")
      .doc(`${conversationId}_${userId}`)
      .set({ userId, conversationId, readAt: 0 });
  }
}

async function createSafetyHistory(server: Server, userId: string, metUserId: string) {
  await runAction(server, userId, "reportUser", { userId: metUserId, reason: "other", details: OWN_TEXT });
  await runAction(server, metUserId, "reportUser", { userId, reason: "other", details: OTHER_TEXT });

  const { senderId: blockedId } = await createPendingRequest(server, { recipientId: userId });
  await runAction(server, userId, "blockUser", { userId: blockedId });
  await runAction(server, blockedId, "blockUser", { userId });

  const reviewerId = await createReviewer(server);
  const reportId = String(
    (await listDocuments(server, "reports")).find(({ targetUserId }) => targetUserId === userId)?.id,
  );
  await runAction(server, reviewerId, "suspendUser", { userId, reportId, reason: `${FIRST_NAME} was rude` });
  await runAction(server, reviewerId, "liftSuspension", { userId });
}

/** Gives a new member data in every feature, through the real actions. `identifiers` are the strings that identify them. */
export async function createMemberHistory(server: Server) {
  const userId = await registerMember(server);
  const metUserId = await createMember(server, { firstName: "Theo" });
  const venue = await createVenue(server);

  await createPrivateData(server, userId);
  await createDateHistory(server, venue, { [userId]: OWN_TEXT, [metUserId]: OTHER_TEXT });
  await createSafetyHistory(server, userId, metUserId);
  await createConfirmedDate(server, { recipientId: userId, venue });

  const candidateId = await createMember(server, { firstName: "Noor", ageMin: 32, ageMax: 32 });
  await runAction(server, candidateId, "refreshMatches", {});
  await runAction(server, userId, "refreshMatches", {});

  return {
    userId,
    metUserId,
    identifiers: [userId, EMAIL, FIRST_NAME, OWN_TEXT, "1994-04-23", createKeyedHash(server, EMAIL)],
  };
}
