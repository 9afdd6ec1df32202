import { logger } from "firebase-functions";

import { composeFallbackReason } from "@/functions/src/companion/composeFallbackReason";
import { generateMatchReason } from "@/functions/src/companion/generateMatchReason";
import { buildSummary } from "@/test/builders/accounts";
import { setUpTestServer } from "@/test/support/setUpTestServer";

const server = setUpTestServer();
const member = buildSummary("maya");
const candidate = buildSummary("theo", { firstName: "Theo" });
const FALLBACK_REASON = "You both care about honesty and curiosity, and you share a soft spot for Japanese food.";

beforeEach(() => {
  jest.spyOn(logger, "error").mockReturnValue();
});

describe("generateMatchReason", () => {
  it("returns the model's line without Markdown emphasis", async () => {
    jest.spyOn(server.languageModel, "generateText").mockResolvedValue(" You both love **ramen**.\n");

    expect(await generateMatchReason(server, member, candidate, "standard")).toBe("You both love ramen.");
  });

  it("requests the given model tier", async () => {
    await generateMatchReason(server, member, candidate, "advanced");

    expect(server.languageModel.requests).toMatchObject([{ task: "matchReason", modelTier: "advanced" }]);
  });

  it("falls back when the model fails", async () => {
    jest.spyOn(server.languageModel, "generateText").mockRejectedValue(new Error("Injected failure"));

    expect(await generateMatchReason(server, member, candidate, "standard")).toBe(FALLBACK_REASON);
  });

  it.each([
    ["is blank", "  "],
    ["has two lines", "Here is a reason:\nYou both love ramen."],
    ["exceeds 160 characters", "a".repeat(161)],
    ["has a link", "See https://example.com"],
  ])("falls back when the output %s", async (_, output) => {
    jest.spyOn(server.languageModel, "generateText").mockResolvedValue(output);

    expect(await generateMatchReason(server, member, candidate, "standard")).toBe(FALLBACK_REASON);
  });
});

describe("composeFallbackReason", () => {
  const disjointCandidate = buildSummary("theo", {
    firstName: "Theo",
    values: ["faith"],
    pace: "slow",
    tastes: ["thai"],
  });

  it("names a shared value", () => {
    expect(composeFallbackReason(member, { ...disjointCandidate, values: ["humour"] })).toBe(
      "You both care about humour, which is a lovely place to start.",
    );
  });

  it("names a shared taste", () => {
    expect(composeFallbackReason(member, { ...disjointCandidate, tastes: ["liveMusic"] })).toBe(
      "You share a soft spot for live music, so there’s your first conversation.",
    );
  });

  it("names a shared pace", () => {
    expect(composeFallbackReason(member, { ...disjointCandidate, pace: "steady" })).toContain("at the same pace");
  });

  it("claims no shared trait for disjoint profiles", () => {
    expect(composeFallbackReason(member, disjointCandidate)).toBe(
      "Theo enjoys different things from you, so you’ll have plenty to ask each other.",
    );
  });
});
