import type { Coordinates } from "@/domain/geo";
import { getCellIdsInRange } from "@/domain/geoCells";
import { deliverDueMatches } from "@/functions/src/matches/deliverDueMatches";
import { routeAction } from "@/functions/src/routeAction";

import { buildProfile } from "../../builders/accounts";
import { createMember, setTier } from "../../factories/accounts";
import { createIndexedMembers } from "../../factories/createIndexedMembers";
import { createVisualRef } from "../../factories/matches";
import { addProfilePhoto } from "../../factories/photos";
import { countReads } from "../../support/countReads";
import { listDocuments } from "../../support/documents";
import { setUpTestServer } from "../../support/setUpTestServer";

const server = setUpTestServer();

const CELL_CENTER = { lat: 51.5, lng: -3 };
const CELL_CORNER = { lat: 52, lng: -2 };

/** Reads depend on the number of shards and not on their size, so 64 a cell stand for a city of any population. */
async function createAllShards(center: Coordinates) {
  const batch = server.firestore.batch();
  for (const cellId of getCellIdsInRange(center)) {
    for (let shardIndex = 0; shardIndex < 64; shardIndex++) {
      batch.set(server.getCollection("candidateShards").doc(`${cellId}_${shardIndex}`), { cellId, entries: {} });
    }
  }
  await batch.commit();
}

function countRefreshReads(userId: string) {
  const payload = { action: "refreshMatches", input: {} };
  return countReads(() => routeAction(server, "member", { userId, roleClaim: "member" }, payload));
}

describe("the reads of a delivery", () => {
  it.each([
    ["one cell", CELL_CENTER, 100],
    ["four cells", CELL_CORNER, 300],
  ])("stay within budget for a first visit, a tie and a downgrade in %s", async (_title, center, maxReadCount) => {
    await createAllShards(center);
    const userId = await createMember(server, { ...center, tier: "pro" });
    for (const portraitIndex of [0, 1, 2, 3, 4, 5]) {
      await createVisualRef(server, userId, portraitIndex);
      await addProfilePhoto(server, await createMember(server, center), portraitIndex);
    }
    await setTier(server, userId, "plus");
    server.clock.advanceTime({ days: 1 });

    const readCount = await countRefreshReads(userId);

    expect(await listDocuments(server, "matches")).toHaveLength(1);
    expect(readCount).toBeLessThanOrEqual(maxReadCount);
  });

  it("are 6 when nothing is due", async () => {
    const userId = await createMember(server);
    await createMember(server);
    await countRefreshReads(userId);

    expect(await countRefreshReads(userId)).toBe(6);
  });

  it("are at most 20 for each match of a scheduled run over two pages", async () => {
    const profiles = Array.from({ length: 30 }, (_, index) => buildProfile(`member${index}`, CELL_CENTER));
    await createAllShards(CELL_CENTER);
    await createIndexedMembers(server, profiles);

    const readCount = await countReads(() => deliverDueMatches(server));

    expect(await listDocuments(server, "matches")).toHaveLength(30);
    expect(readCount / 30).toBeLessThanOrEqual(20);
  });
});
