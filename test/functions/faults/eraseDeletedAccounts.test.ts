import { logger } from "firebase-functions";

import { getNoShowTime } from "@/domain/dateRules";
import { eraseDeletedAccounts } from "@/functions/src/account/eraseDeletedAccounts";
import { processDeadlines } from "@/functions/src/deadlines/processDeadlines";
import { createMember } from "@/test/factories/accounts";
import { checkInMember, createConfirmedDate, createPendingRequest } from "@/test/factories/dates";
import { addProfilePhoto } from "@/test/factories/photos";
import { getDocument, listDocuments } from "@/test/support/documents";
import { listOutcomes } from "@/test/support/listOutcomes";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";

import { deleteAndErase, findOccurrences } from "../account/support/erasure";

const server = setUpTestServer();

beforeEach(() => {
  jest.spyOn(logger, "error").mockImplementation();
});

describe("eraseDeletedAccounts", () => {
  it("erases the other accounts when one fails", async () => {
    await runAction(server, await createMember(server), "requestDeletion", {});
    jest.spyOn(server.blobStore, "deleteDirectory").mockRejectedValueOnce(new Error("Injected storage failure"));

    await deleteAndErase(server, await createMember(server));

    expect(await listDocuments(server, "users")).toHaveLength(1);
    expect(await eraseDeletedAccounts(server)).toEqual({ processedCount: 1, failedCount: 0 });
  });

  it("leaves no date that can never end when it runs before processDeadlines after an outage", async () => {
    const date = await createConfirmedDate(server);
    server.clock.setTime(date.startAt);
    await checkInMember(server, date, date.senderId);
    server.clock.setTime(getNoShowTime(date));

    await deleteAndErase(server, date.senderId);
    await processDeadlines(server);

    expect(await getDocument(server, "dates", date.dateId)).toMatchObject({ status: "noShow" });
  });
});

describe("a report that is in flight while its target is erased", () => {
  let reporterId: string;
  let userId: string;

  beforeEach(async () => {
    ({ senderId: reporterId, recipientId: userId } = await createPendingRequest(server));
    await addProfilePhoto(server, userId);
  });

  function sendReport(): Promise<string[]> {
    return listOutcomes([runAction(server, reporterId, "reportUser", { userId, reason: "other", details: "" })]);
  }

  it("stores no copy of the profile", async () => {
    jest.spyOn(server.firestore, "runTransaction").mockImplementationOnce(async (...parameters) => {
      await deleteAndErase(server, userId);
      return server.firestore.runTransaction(...parameters);
    });

    await sendReport();

    expect(await findOccurrences(server, [userId, "Theo"])).toEqual([]);
  });

  it("stores no copy of a photo", async () => {
    jest.spyOn(server.blobStore, "writeFile").mockImplementationOnce(async (path, content) => {
      await deleteAndErase(server, userId);
      // The open report postpones the erasure until day 25.
      server.clock.advanceTime({ days: 18 });
      await eraseDeletedAccounts(server);
      await server.blobStore.writeFile(path, content);
    });

    await sendReport();

    expect([...server.blobStore.files.keys()]).toEqual([]);
  });
});
