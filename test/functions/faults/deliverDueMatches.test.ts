import { logger } from "firebase-functions";

import { deliverDueMatches } from "@/functions/src/matches/deliverDueMatches";
import { createMember } from "@/test/factories/accounts";
import { listDocuments } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";

import { failTransactionsAfter } from "./failTransactionsAfter";

const server = setUpTestServer();
const ONE_DELIVERY_EACH = { recipientIds: ["maya", "theo"], notifiedIds: ["maya", "theo"], usedCounts: [1, 1] };

async function readDeliveries() {
  return {
    recipientIds: (await listDocuments(server, "matches")).map(({ deliveredTo }) => deliveredTo).sort(),
    notifiedIds: (await listDocuments(server, "notifications")).map(({ userId }) => userId).sort(),
    usedCounts: (await listDocuments(server, "usage")).map(({ matches }) => matches?.count ?? 0),
  };
}

/** Makes every model call of a run wait until `operation` has finished, and then time out. */
function stallModelUntil(operation: () => Promise<unknown>): void {
  let result: Promise<unknown> | undefined;
  jest.spyOn(server.languageModel, "generateText").mockImplementation(async () => {
    await (result ??= operation());
    throw new Error("Injected timeout");
  });
}

beforeEach(async () => {
  jest.spyOn(logger, "error").mockImplementation();
  await createMember(server, { userId: "maya" });
  await createMember(server, { userId: "theo" });
});

describe("deliverDueMatches", () => {
  it.each([0, 1])("serves each member once after a run that stopped at transaction %i", async (successCount) => {
    const spy = failTransactionsAfter(server.firestore, successCount);
    expect(await deliverDueMatches(server)).toMatchObject({ failedCount: 2 - successCount });
    spy.mockRestore();

    await deliverDueMatches(server);

    expect(await readDeliveries()).toEqual(ONE_DELIVERY_EACH);
  });

  it("serves each member once when the next run passes one that awaits the model", async () => {
    const languageModel = { generateText: () => Promise.resolve("You both love ramen.") };
    stallModelUntil(() => deliverDueMatches({ ...server, languageModel }));

    await deliverDueMatches(server);

    expect(await readDeliveries()).toEqual(ONE_DELIVERY_EACH);
  });

  it("creates no match for or with a member who requests deletion while it awaits the model", async () => {
    stallModelUntil(() => runAction(server, "theo", "requestDeletion", {}));

    await deliverDueMatches(server);

    expect(await readDeliveries()).toEqual({ recipientIds: [], notifiedIds: [], usedCounts: [0, 0] });
  });
});
