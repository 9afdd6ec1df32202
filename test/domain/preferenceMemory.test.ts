import { PERSONAL_VALUES } from "@/domain/options";
import { inferRatingPreferences, mergePreferences } from "@/domain/preferenceMemory";
import { buildSummary } from "@/test/builders/accounts";

describe("inferRatingPreferences", () => {
  const member = buildSummary("maya", { values: ["honesty"], pace: "steady", tastes: ["hiking"] });
  const otherMember = buildSummary("theo", { values: ["honesty", "ambition"], pace: "quick", tastes: ["hiking"] });

  it.each([
    { rating: 5, again: true },
    { rating: 4, again: false },
    { rating: 3, again: true },
  ])("likes the other member's traits for %j", (answers) => {
    expect(inferRatingPreferences(answers, member, otherMember)).toEqual({
      liked: ["honesty", "ambition", "quick", "hiking"],
      disliked: [],
    });
  });

  it.each([
    { rating: 1, again: false },
    { rating: 2, again: true },
    { rating: 3, again: false },
  ])("dislikes only the traits that differ for %j", (answers) => {
    expect(inferRatingPreferences(answers, member, otherMember)).toEqual({
      liked: [],
      disliked: ["ambition", "quick"],
    });
  });
});

describe("mergePreferences", () => {
  it("puts newer traits first, without duplicates", () => {
    const merged = mergePreferences({ liked: ["humour", "thai"], disliked: [] }, { liked: ["thai"], disliked: [] });

    expect(merged.liked).toEqual(["thai", "humour"]);
  });

  it("moves a trait to the side that is newer", () => {
    const merged = mergePreferences({ liked: ["quick"], disliked: [] }, { liked: [], disliked: ["quick"] });

    expect(merged).toEqual({ liked: [], disliked: ["quick"] });
  });

  it("drops the oldest trait beyond 20", () => {
    const merged = mergePreferences({ liked: [...PERSONAL_VALUES], disliked: [] }, { liked: ["thai"], disliked: [] });

    expect(merged.liked).toEqual(["thai", ...PERSONAL_VALUES.slice(0, 19)]);
  });
});
