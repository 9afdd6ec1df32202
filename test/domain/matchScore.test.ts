import { calculateAdjustedScore, calculateMatchScore, createProfileMasks, createTraitMasks } from "@/domain/matchScore";
import { ACTIVITIES, CUISINES, PERSONAL_VALUES, type Trait } from "@/domain/options";

import { buildProfile } from "../builders/accounts";

const MEMBER = buildProfile("member", {
  values: ["honesty", "curiosity", "kindness", "creativity", "humour"],
  pace: "steady",
  tastes: ["italian", "japanese", "hiking"],
});
const OPPOSITE = buildProfile("candidate", {
  values: ["family", "ambition", "faith", "health", "simplicity"],
  pace: "quick",
  tastes: ["thai", "liveMusic"],
});

describe("calculateMatchScore", () => {
  it("is 1 for equal profiles", () => {
    expect(calculateMatchScore(MEMBER, MEMBER)).toBe(1);
  });

  it("is 0 for profiles with nothing in common", () => {
    expect(calculateMatchScore(MEMBER, OPPOSITE)).toBe(0);
  });

  it("weights the Jaccard index of the values by 0.5", () => {
    const candidate = buildProfile("candidate", {
      ...OPPOSITE,
      values: ["honesty", "curiosity", "faith", "health", "simplicity"],
    });

    expect(calculateMatchScore(MEMBER, candidate)).toBe(0.125);
  });

  it("adds 0.2 for an equal pace", () => {
    expect(calculateMatchScore(MEMBER, { ...OPPOSITE, pace: "steady" })).toBe(0.2);
  });

  it("weights the Jaccard index of cuisines and activities together by 0.3", () => {
    expect(calculateMatchScore(MEMBER, { ...OPPOSITE, tastes: ["italian", "hiking", "thai"] })).toBe(0.15);
  });

  it("counts two empty taste lists as no overlap", () => {
    expect(calculateMatchScore({ ...MEMBER, tastes: [] }, { ...MEMBER, tastes: [] })).toBe(0.7);
  });

  it("has option lists that fit a 31-bit mask", () => {
    expect(Math.max(PERSONAL_VALUES.length, CUISINES.length, ACTIVITIES.length)).toBeLessThanOrEqual(31);
  });
});

describe("calculateAdjustedScore", () => {
  it.each<[liked: Trait[], disliked: Trait[], expectedScore: number]>([
    [[], [], 0],
    [["family", "quick", "thai", "liveMusic"], [], 0.1],
    [[], ["family", "quick", "thai", "liveMusic"], -0.1],
    [["family", "cinema"], [], 0.05],
    [["family"], ["thai"], 0],
  ])("moves a score of 0 with liked=%j and disliked=%j to %d", (liked, disliked, expectedScore) => {
    const memory = { liked: createTraitMasks(liked), disliked: createTraitMasks(disliked) };

    const score = calculateAdjustedScore(createProfileMasks(MEMBER), createProfileMasks(OPPOSITE), memory);

    expect(score).toBe(expectedScore);
  });
});
