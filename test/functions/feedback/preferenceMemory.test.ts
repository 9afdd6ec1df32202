import { logger } from "firebase-functions";

import { createMember, type MemberOptions } from "@/test/factories/accounts";
import { createCheckedInDate } from "@/test/factories/dates";
import { submitFeedback } from "@/test/factories/feedback";
import { getDocument, listDocuments } from "@/test/support/documents";
import { listMatchedUserIds } from "@/test/support/listMatchedUserIds";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";

// Both have the same match score with the default member.
const RATED_PROFILE: MemberOptions = {
  values: ["honesty", "ambition", "adventure", "growth", "independence"],
  pace: "quick",
  tastes: ["running"],
};
const DIFFERENT_PROFILE: MemberOptions = {
  values: ["honesty", "family", "stability", "simplicity", "loyalty"],
  pace: "slow",
  tastes: ["cooking"],
};

const server = setUpTestServer();

async function createDateWithRatedProfile() {
  return createCheckedInDate(server, { recipientId: await createMember(server, RATED_PROFILE) });
}

beforeEach(() => {
  jest.spyOn(logger, "error").mockReturnValue();
});

describe("preference memory after submitFeedback", () => {
  it("holds the rating's traits when the model fails", async () => {
    const { senderId, dateId } = await createDateWithRatedProfile();
    jest.spyOn(server.languageModel, "generateText").mockRejectedValue(new Error("Injected failure"));

    await submitFeedback(server, senderId, dateId, { rating: 5, notes: "We laughed all night" });

    expect(await listDocuments(server, "preferenceMemories")).toMatchObject([
      {
        userId: senderId,
        liked: ["honesty", "ambition", "adventure", "growth", "independence", "quick", "running"],
        disliked: [],
      },
    ]);
  });

  it("gives the notes precedence over the rating", async () => {
    const { senderId, dateId } = await createDateWithRatedProfile();

    await submitFeedback(server, senderId, dateId, { rating: 5, notes: "We laughed all night, but it felt rushed" });

    expect(await getDocument(server, "preferenceMemories", senderId)).toMatchObject({
      liked: ["humour", "honesty", "ambition", "adventure", "growth", "independence", "running"],
      disliked: ["quick"],
    });
  });

  it("excludes the model's unknown and contradictory traits", async () => {
    const { senderId, dateId } = await createDateWithRatedProfile();
    const output = JSON.stringify({ liked: ["thai"], disliked: ["tall", "thai", "cinema"] });
    jest.spyOn(server.languageModel, "generateText").mockResolvedValue(output);

    await submitFeedback(server, senderId, dateId, { notes: "Some notes" });

    expect(await getDocument(server, "preferenceMemories", senderId)).toMatchObject({ disliked: ["cinema"] });
  });

  it("is not written for met=false", async () => {
    const { senderId, dateId } = await createDateWithRatedProfile();

    await submitFeedback(server, senderId, dateId, { met: false, notes: "I wanted Thai food" });

    expect(await listDocuments(server, "preferenceMemories")).toEqual([]);
  });

  it.each([
    [5, "similar"],
    [1, "different"],
  ])("makes the next match after rating=%i the %s candidate", async (rating, expectedUserId) => {
    const { senderId, recipientId, dateId } = await createDateWithRatedProfile();
    await createMember(server, { ...RATED_PROFILE, userId: "similar" });
    await createMember(server, { ...DIFFERENT_PROFILE, userId: "different" });
    await submitFeedback(server, senderId, dateId, { rating });

    await runAction(server, senderId, "refreshMatches", {});

    expect(await listMatchedUserIds(server, senderId)).toEqual([recipientId, expectedUserId]);
  });
});

describe("removeMemoryTraits", () => {
  it("removes the given traits from both lists", async () => {
    const userId = await createMember(server);
    const memoryRef = server.getCollection("preferenceMemories").doc(userId);
    await memoryRef.set({ userId, liked: ["humour", "thai"], disliked: ["quick"], updatedAt: 0 });

    await runAction(server, userId, "removeMemoryTraits", { traits: ["thai", "quick"] });

    expect(await getDocument(server, "preferenceMemories", userId)).toMatchObject({ liked: ["humour"], disliked: [] });
  });
});
