import { logger } from "firebase-functions";

import { createFakeReceipt } from "@/dev/fakes/createFakeReceiptVerifier";
import { DAY_MS } from "@/domain/time";
import type { VerifiedReceipt } from "@/functions/src/adapters/ReceiptVerifier";
import { deliverDueMatches } from "@/functions/src/matches/deliverDueMatches";

import { createMember } from "../../factories/accounts";
import { getDocument, listDocuments } from "../../support/documents";
import { listMatchedUserIds } from "../../support/listMatchedUserIds";
import { listOutcomes } from "../../support/listOutcomes";
import { runAction } from "../../support/runAction";
import { setUpTestServer } from "../../support/setUpTestServer";
import { START_TIME_MS } from "../../support/startTime";

const server = setUpTestServer();

const EXPIRES_AT = START_TIME_MS + 30 * DAY_MS;
const RENEWED_EXPIRES_AT = START_TIME_MS + 60 * DAY_MS;
const PLUS_RECEIPT: VerifiedReceipt = { subscriptionId: "s1", tier: "plus", period: "month", expiresAt: EXPIRES_AT };

function redeemReceipt(userId: string, overrides: Partial<VerifiedReceipt> = {}) {
  return runAction(server, userId, "redeemReceipt", { receipt: createFakeReceipt({ ...PLUS_RECEIPT, ...overrides }) });
}

describe("redeemReceipt", () => {
  it("writes the plan that the store verified", async () => {
    const userId = await createMember(server);

    await redeemReceipt(userId);

    const plan = await getDocument(server, "plans", userId);
    expect(plan).toEqual({ userId, tier: "plus", period: "month", expiresAt: EXPIRES_AT });
  });

  it("accepts the same receipt again from its owner", async () => {
    const userId = await createMember(server);
    await redeemReceipt(userId);

    expect(await redeemReceipt(userId)).toEqual({ tier: "plus" });
  });

  it("refuses a forged receipt", async () => {
    const receipt = JSON.stringify(PLUS_RECEIPT);

    const result = runAction(server, await createMember(server), "redeemReceipt", { receipt });

    await expect(result).rejects.toMatchObject({ reason: "receiptInvalid" });
    expect(await listDocuments(server, "plans")).toEqual([]);
  });

  it("refuses a receipt at its expiry", async () => {
    const result = redeemReceipt(await createMember(server), { expiresAt: START_TIME_MS });

    await expect(result).rejects.toMatchObject({ reason: "receiptExpired" });
  });

  it.each([
    ["receipt", EXPIRES_AT],
    ["renewal", RENEWED_EXPIRES_AT],
  ])("refuses another account's %s", async (_title, expiresAt) => {
    await redeemReceipt(await createMember(server));

    const result = redeemReceipt(await createMember(server), { expiresAt });

    await expect(result).rejects.toMatchObject({ reason: "receiptAlreadyUsed" });
    expect(await listDocuments(server, "plans")).toHaveLength(1);
  });

  it("serves one of two accounts that redeem a receipt in parallel", async () => {
    const userIds = await Promise.all([createMember(server), createMember(server)]);

    const outcomes = await listOutcomes(userIds.map((userId) => redeemReceipt(userId)));

    expect(outcomes).toEqual(["fulfilled", "receiptAlreadyUsed"]);
  });

  it.each<[string, Partial<VerifiedReceipt>]>([
    ["a renewal", { expiresAt: RENEWED_EXPIRES_AT }],
    ["an upgrade that ends sooner", { tier: "pro", expiresAt: EXPIRES_AT - DAY_MS }],
  ])("keeps %s when the older receipt is replayed", async (_title, newerFields) => {
    const userId = await createMember(server);
    await redeemReceipt(userId);
    await redeemReceipt(userId, newerFields);

    await redeemReceipt(userId);

    expect(await getDocument(server, "plans", userId)).toMatchObject(newerFields);
  });

  it("applies a lower tier once the higher plan has expired", async () => {
    const userId = await createMember(server, { tier: "pro" });
    server.clock.setTime(EXPIRES_AT);

    await redeemReceipt(userId, { expiresAt: RENEWED_EXPIRES_AT });

    expect(await getDocument(server, "plans", userId)).toMatchObject({ tier: "plus" });
  });

  it("brings the next scheduled match forward after an upgrade", async () => {
    const userId = await createMember(server);
    await Promise.all([1, 2].map(() => createMember(server, { gender: "man", seeking: ["woman"] })));
    await runAction(server, userId, "refreshMatches", {});
    await redeemReceipt(userId);

    server.clock.advanceTime({ hours: 8 });
    await deliverDueMatches(server);

    expect(await listMatchedUserIds(server, userId)).toHaveLength(2);
  });

  it("grants nothing while the store is unreachable", async () => {
    jest.spyOn(logger, "error").mockImplementation();
    jest.spyOn(server.receiptVerifier, "verifyReceipt").mockRejectedValue(new Error("Injected store failure"));

    const result = redeemReceipt(await createMember(server));

    await expect(result).rejects.toMatchObject({ reason: "receiptUnverified" });
    expect(await listDocuments(server, "plans")).toEqual([]);
  });
});

describe("a server with no receipt verifier", () => {
  it("reports that billing is unavailable", async () => {
    const userId = await createMember(server);

    const status = await runAction({ ...server, receiptVerifier: null }, userId, "getBillingStatus", {});

    expect(status).toEqual({ isAvailable: false });
  });

  it("refuses a genuine receipt", async () => {
    const userId = await createMember(server);
    const receipt = createFakeReceipt(PLUS_RECEIPT);

    const result = runAction({ ...server, receiptVerifier: null }, userId, "redeemReceipt", { receipt });

    await expect(result).rejects.toMatchObject({ reason: "billingUnavailable" });
  });
});
