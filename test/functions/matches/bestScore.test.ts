import * as fc from "fast-check";

import { calculateAge } from "@/domain/age";
import { calculateDistanceKm, type Coordinates } from "@/domain/geo";
import { getCellId } from "@/domain/geoCells";
import type { Profile } from "@/domain/models/profile";
import { GENDERS, PACES, PERSONAL_VALUES, TASTES, type Trait } from "@/domain/options";
import { addDays } from "@/domain/time";

import { buildProfile } from "../../builders/accounts";
import { createIndexedMembers } from "../../factories/createIndexedMembers";
import { clearEmulatorProject } from "../../support/clearEmulatorProject";
import { listMatchedUserIds } from "../../support/listMatchedUserIds";
import { runAction } from "../../support/runAction";
import { setUpTestServer } from "../../support/setUpTestServer";

const server = setUpTestServer();

const RUN_COUNT = 8;
const CANDIDATE_COUNT = 40;
const TEST_TIMEOUT_MS = 120_000;

interface Memory {
  liked: Trait[];
  disliked: Trait[];
}

function createProfileArbitrary(center: Coordinates, maxOffsetDegrees: number) {
  const offsets = fc.integer({ min: -1000, max: 1000 }).map((value) => (value / 1000) * maxOffsetDegrees);
  return fc.record({
    lat: offsets.map((offset) => center.lat + offset),
    lng: offsets.map((offset) => ((center.lng + offset + 540) % 360) - 180),
    birthDate: fc.nat(3650).map((dayCount) => addDays("1991-01-01", dayCount)),
    ageMin: fc.integer({ min: 22, max: 28 }),
    ageMax: fc.integer({ min: 33, max: 40 }),
    gender: fc.constantFrom(...GENDERS),
    seeking: fc.subarray([...GENDERS], { minLength: 2 }),
    values: fc.subarray([...PERSONAL_VALUES], { minLength: 5, maxLength: 5 }),
    pace: fc.constantFrom(...PACES),
    tastes: fc.subarray([...TASTES], { minLength: 1, maxLength: 10 }),
  });
}

function countShared(left: Trait[], right: Trait[]) {
  return left.filter((trait) => right.includes(trait)).length;
}

function calculateJaccardIndex(left: Trait[], right: Trait[]) {
  return countShared(left, right) / new Set([...left, ...right]).size;
}

/** The specified score on plain arrays. It shares no code with the bit masks that production uses. */
function calculateReferenceScore(member: Profile, candidate: Profile, { liked, disliked }: Memory) {
  const traits = [...candidate.values, candidate.pace, ...candidate.tastes];
  return (
    0.5 * calculateJaccardIndex(member.values, candidate.values) +
    0.2 * Number(member.pace === candidate.pace) +
    0.3 * calculateJaccardIndex(member.tastes, candidate.tastes) +
    0.1 * (countShared(liked, traits) / liked.length - countShared(disliked, traits) / disliked.length)
  );
}

function isSeeking(seeker: Profile, other: Profile) {
  const age = calculateAge(other.birthDate, "2027-01-14");
  return seeker.seeking.includes(other.gender) && age >= seeker.ageMin && age <= seeker.ageMax;
}

function findBestByBruteForce(member: Profile, candidates: Profile[], memory: Memory) {
  const scoredCandidates = candidates
    .filter((other) => isSeeking(member, other) && isSeeking(other, member) && calculateDistanceKm(member, other) <= 40)
    .map((candidate) => ({ ...candidate, score: calculateReferenceScore(member, candidate, memory) }));
  const bestScore = Math.max(...scoredCandidates.map(({ score }) => score));
  return scoredCandidates.filter(({ score }) => bestScore - score < 1e-9);
}

describe("the delivered candidate", () => {
  it.each([
    ["the corner of four cells", { lat: 52, lng: -2 }],
    ["the antimeridian", { lat: -17, lng: 180 }],
    ["a corner above the Arctic Circle", { lat: 69, lng: 18 }],
  ])(
    "has the best score of a brute-force scan around %s",
    async (_title, center) => {
      const traits = fc.subarray<Trait>([...PERSONAL_VALUES, ...PACES, ...TASTES], { minLength: 1, maxLength: 6 });
      const pools = fc.record({
        memberFields: createProfileArbitrary(center, 0.15),
        pool: fc.array(createProfileArbitrary(center, 0.45), {
          minLength: CANDIDATE_COUNT,
          maxLength: CANDIDATE_COUNT,
        }),
        memory: fc.record({ liked: traits, disliked: traits }),
      });
      let crossCellRunCount = 0;

      const property = fc.asyncProperty(fc.noBias(pools), async ({ memberFields, pool, memory }) => {
        const member = buildProfile("member", memberFields);
        const candidates = pool.map((fields, index) => buildProfile(`candidate${index}`, fields));
        const bestCandidates = findBestByBruteForce(member, candidates, memory);
        fc.pre(bestCandidates.length > 0);
        crossCellRunCount += Number(bestCandidates.every((candidate) => getCellId(candidate) !== getCellId(member)));
        await clearEmulatorProject(server.projectId);
        await createIndexedMembers(server, [member, ...candidates]);
        const memoryRef = server.getCollection("preferenceMemories").doc(member.userId);
        await memoryRef.set({ ...memory, userId: member.userId, updatedAt: 0 });

        await runAction(server, member.userId, "refreshMatches", {});

        const [deliveredId] = await listMatchedUserIds(server, member.userId);
        expect(bestCandidates.map(({ userId }) => userId)).toContain(deliveredId);
      });

      await fc.assert(property, { seed: 20270114 + center.lat, numRuns: RUN_COUNT, endOnFailure: true });
      expect(crossCellRunCount).toBeGreaterThan(0);
    },
    TEST_TIMEOUT_MS,
  );
});
