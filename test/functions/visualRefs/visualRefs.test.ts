import { createMember, type MemberOptions, setTier } from "../../factories/accounts";
import { createVisualRef } from "../../factories/matches";
import { createPatternPhoto, type Pattern } from "../../support/createPatternPhoto";
import { getDocument, listDocuments } from "../../support/documents";
import { listMatchedUserIds } from "../../support/listMatchedUserIds";
import { listOutcomes } from "../../support/listOutcomes";
import { runAction } from "../../support/runAction";
import { setUpTestServer } from "../../support/setUpTestServer";

const server = setUpTestServer();

async function getStoredCounts(userId: string) {
  return {
    documentCount: (await listDocuments(server, "visualRefs")).length,
    fileCount: server.blobStore.files.size,
    usedCount: (await getDocument(server, "usage", userId)).visualRefCount,
  };
}

async function uploadPatternRef(userId: string, pattern: Pattern) {
  const photoBase64 = (await createPatternPhoto(pattern, ["#203a8f", "#f0e0a0"])).toString("base64");
  server.clock.advanceTime({ seconds: 1 });
  return runAction(server, userId, "uploadVisualRef", { photoBase64 });
}

/** Each candidate is seen later than the last, so the newest one wins a tie that no reference breaks. */
async function createCandidate(pattern: Pattern, options?: MemberOptions) {
  server.clock.advanceTime({ seconds: 1 });
  const userId = await createMember(server, options);
  const photoBase64 = (await createPatternPhoto(pattern, ["#e8a0a0", "#104020"])).toString("base64");
  await runAction(server, userId, "uploadProfilePhoto", { photoBase64 });
  return userId;
}

async function getDeliveredCandidateId(userId: string) {
  await runAction(server, userId, "refreshMatches", {});
  return (await listMatchedUserIds(server, userId))[0];
}

describe("uploadVisualRef", () => {
  it.each([
    ["free", 1],
    ["plus", 3],
  ] as const)("refuses a %s member's upload after %d", async (tier, limit) => {
    const userId = await createMember(server, { tier });
    for (let portraitIndex = 0; portraitIndex < limit; portraitIndex++) {
      await createVisualRef(server, userId, portraitIndex);
    }

    const result = createVisualRef(server, userId, limit);

    await expect(result).rejects.toMatchObject({ reason: "quotaExceeded", details: { quota: { tier, limit } } });
    expect(await getStoredCounts(userId)).toEqual({ documentCount: limit, fileCount: limit, usedCount: limit });
  });

  it("accepts one of several parallel uploads with one left", async () => {
    const userId = await createMember(server);

    const outcomes = await listOutcomes([0, 1, 2, 3].map((index) => createVisualRef(server, userId, index)));

    expect(outcomes).toEqual(["fulfilled", "quotaExceeded", "quotaExceeded", "quotaExceeded"]);
    expect(await getStoredCounts(userId)).toEqual({ documentCount: 1, fileCount: 1, usedCount: 1 });
  });

  it("counts a repeated upload once", async () => {
    const userId = await createMember(server);

    await createVisualRef(server, userId);
    await createVisualRef(server, userId);

    expect(await getStoredCounts(userId)).toEqual({ documentCount: 1, fileCount: 1, usedCount: 1 });
  });

  it("stores and counts nothing for a file that is not a photo", async () => {
    const userId = await createMember(server);
    const photoBase64 = Buffer.from("<svg/>").toString("base64");

    const result = runAction(server, userId, "uploadVisualRef", { photoBase64 });

    await expect(result).rejects.toMatchObject({ reason: "photoUnreadable" });
    expect(await getStoredCounts(userId)).toEqual({ documentCount: 0, fileCount: 0, usedCount: 0 });
  });

  it("counts nothing when the file cannot be written", async () => {
    const userId = await createMember(server);
    jest.spyOn(server.blobStore, "writeFile").mockRejectedValue(new Error("Injected storage failure"));

    await expect(createVisualRef(server, userId)).rejects.toThrow("Injected storage failure");

    expect(await getStoredCounts(userId)).toEqual({ documentCount: 0, fileCount: 0, usedCount: 0 });
  });
});

describe("deleteVisualRef", () => {
  it("frees one use, also when the call is repeated", async () => {
    const userId = await createMember(server);
    const visualRefId = await createVisualRef(server, userId);

    await runAction(server, userId, "deleteVisualRef", { visualRefId });
    await runAction(server, userId, "deleteVisualRef", { visualRefId });

    expect(await getStoredCounts(userId)).toEqual({ documentCount: 0, fileCount: 0, usedCount: 0 });
  });

  it("leaves another member's reference untouched", async () => {
    const ownerId = await createMember(server);
    const visualRefId = await createVisualRef(server, ownerId);

    await runAction(server, await createMember(server), "deleteVisualRef", { visualRefId });

    expect(await getStoredCounts(ownerId)).toEqual({ documentCount: 1, fileCount: 1, usedCount: 1 });
  });
});

describe("a visual reference", () => {
  it.each(["stripes", "disc"] as const)("of %s breaks a tie for the same pattern in other colours", async (pattern) => {
    const userId = await createMember(server);
    const candidateIds = { stripes: await createCandidate("stripes"), disc: await createCandidate("disc") };

    await uploadPatternRef(userId, pattern);

    expect(await getDeliveredCandidateId(userId)).toBe(candidateIds[pattern]);
  });

  it("never outranks a higher score", async () => {
    const userId = await createMember(server);
    const bestCandidateId = await createCandidate("disc");
    await createCandidate("stripes", { tastes: ["japanese", "italian", "liveMusic", "hiking", "dancing"] });

    await uploadPatternRef(userId, "stripes");

    expect(await getDeliveredCandidateId(userId)).toBe(bestCandidateId);
  });

  it("has no effect once it is deleted", async () => {
    const userId = await createMember(server);
    await createCandidate("stripes");
    const newestCandidateId = await createCandidate("disc");

    await runAction(server, userId, "deleteVisualRef", await uploadPatternRef(userId, "stripes"));

    expect(await getDeliveredCandidateId(userId)).toBe(newestCandidateId);
  });

  it.each([
    ["plus", "stripes"],
    ["free", "disc"],
  ] as const)("counts only within the limit of the %s tier", async (tier, expectedPattern) => {
    const userId = await createMember(server, { tier: "pro" });
    const candidateIds = { disc: await createCandidate("disc"), stripes: await createCandidate("stripes") };
    for (const pattern of ["disc", "stripes", "wideStripes"] as const) {
      await uploadPatternRef(userId, pattern);
    }

    await setTier(server, userId, tier);

    expect(await getDeliveredCandidateId(userId)).toBe(candidateIds[expectedPattern]);
  });
});
