import { logger } from "firebase-functions";

import { eraseDeletedAccounts } from "@/functions/src/account/eraseDeletedAccounts";
import { createMember } from "@/test/factories/accounts";
import { createCompletedDate, createPendingRequest } from "@/test/factories/dates";
import { createReviewer } from "@/test/factories/partners";
import { addProfilePhoto } from "@/test/factories/photos";
import { getDocument } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";

import { createMemberHistory, signInWithEmail } from "./support/createMemberHistory";
import { deleteAndErase, findOccurrences } from "./support/erasure";

const server = setUpTestServer();

async function isErasedAfter(userId: string, duration: Parameters<typeof server.clock.advanceTime>[0]) {
  server.clock.advanceTime(duration);
  await eraseDeletedAccounts(server);
  return !(await server.getCollection("users").doc(userId).get()).exists;
}

async function createDeletingMember() {
  const userId = await createMember(server);
  await runAction(server, userId, "requestDeletion", {});
  return userId;
}

async function createReportedDeletingMember() {
  const { senderId, recipientId } = await createPendingRequest(server);
  await runAction(server, recipientId, "reportUser", { userId: senderId, reason: "scam", details: "" });
  await runAction(server, senderId, "requestDeletion", {});
  return senderId;
}

/** Aborts every second transaction that writes, so that each run of the erasure commits one step and fails at the next. */
function abortEverySecondWrite() {
  const runTransaction = server.firestore.runTransaction.bind(server.firestore);
  let writeCount = 0;

  jest.spyOn(logger, "error").mockReturnValue();
  jest.spyOn(server.firestore, "runTransaction").mockImplementation((updateFunction) =>
    runTransaction(async (transaction) => {
      const writeSpies = (["set", "update", "delete"] as const).map((method) => jest.spyOn(transaction, method));
      await updateFunction(transaction);
      if (writeSpies.some((spy) => spy.mock.calls.length > 0) && writeCount++ % 2 === 0) {
        throw new Error("Injected interruption");
      }
    }),
  );
}

describe("eraseDeletedAccounts", () => {
  it("keeps an account until 7 days after the request", async () => {
    expect(await isErasedAfter(await createDeletingMember(), { days: 7, milliseconds: -1 })).toBe(false);
  });

  it("erases an account 7 days after the request", async () => {
    expect(await isErasedAfter(await createDeletingMember(), { days: 7 })).toBe(true);
  });

  it("keeps an account with an open report until day 25", async () => {
    expect(await isErasedAfter(await createReportedDeletingMember(), { days: 25, milliseconds: -1 })).toBe(false);
  });

  it("erases an account with an open report on day 25", async () => {
    const userId = await createReportedDeletingMember();
    await isErasedAfter(userId, { days: 24, hours: 23 });

    expect(await isErasedAfter(userId, { hours: 1 })).toBe(true);
  });

  it("finishes after an interruption at each transaction", async () => {
    const { userId, identifiers } = await createMemberHistory(server);
    await runAction(server, userId, "requestDeletion", {});
    server.clock.advanceTime({ days: 7 });
    abortEverySecondWrite();

    let interruptionCount = 0;
    while (interruptionCount < 200 && (await eraseDeletedAccounts(server)).failedCount > 0) {
      interruptionCount++;
    }

    expect(interruptionCount).toBeGreaterThan(30);
    expect(await findOccurrences(server, identifiers)).toEqual([]);
  });

  it.each([
    ["the blob store", () => jest.spyOn(server.blobStore, "deleteDirectory")],
    ["Auth", () => jest.spyOn(server.auth, "deleteUser")],
  ])("finishes on the next run after %s fails", async (_serviceName, spyOnService) => {
    const userId = await createMember(server);
    await addProfilePhoto(server, userId);
    jest.spyOn(logger, "error").mockReturnValue();
    spyOnService().mockRejectedValueOnce(new Error("Injected failure"));
    await deleteAndErase(server, userId);

    expect(await eraseDeletedAccounts(server)).toEqual({ processedCount: 1, failedCount: 0 });
    expect(await findOccurrences(server, [userId])).toEqual([]);
  });

  it("erases both members of a date in two overlapping runs", async () => {
    const { senderId, recipientId } = await createCompletedDate(server);
    await runAction(server, senderId, "requestDeletion", {});
    await runAction(server, recipientId, "requestDeletion", {});
    server.clock.advanceTime({ days: 7 });

    await Promise.all([eraseDeletedAccounts(server), eraseDeletedAccounts(server)]);

    expect(await findOccurrences(server, [senderId, recipientId])).toEqual([]);
  }, 180_000);

  it("keeps a suspension for a new account with the same contact", async () => {
    const userId = await signInWithEmail(server);
    await runAction(server, await createReviewer(server), "suspendUser", { userId, reportId: null, reason: "Scam" });
    await deleteAndErase(server, userId);

    const newUserId = await signInWithEmail(server);

    expect(newUserId).not.toBe(userId);
    expect(await getDocument(server, "users", newUserId)).toMatchObject({ status: "suspended" });
  });

  it("lets the contact of an account that was not suspended register again", async () => {
    await deleteAndErase(server, await signInWithEmail(server));

    expect(await getDocument(server, "users", await signInWithEmail(server))).toMatchObject({ status: "registering" });
  });
});
