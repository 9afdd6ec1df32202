import { createHash } from "node:crypto";

import { getCellId } from "../../../domain/geoCells";
import type { Profile } from "../../../domain/models/profile";
import type { ServerContext } from "../core/context";
import { listData } from "../core/documents";
import { type Candidate, decodeCandidate } from "./candidates";

// Part of the stored format: a different count maps existing members to different shards.
const SHARDS_PER_CELL = 64;

export type CellLoader = (cellId: string) => Promise<Candidate[]>;

export function getShardId(profile: Profile): string {
  const shardIndex = createHash("sha256").update(profile.userId).digest().readUInt32BE() % SHARDS_PER_CELL;
  return `${getCellId(profile)}_${shardIndex}`;
}

/** A query reads only the shards that exist, so a sparse cell costs fewer than `SHARDS_PER_CELL` reads. */
async function loadCell(context: ServerContext, cellId: string): Promise<Candidate[]> {
  const shards = listData(await context.getCollection("candidateShards").where("cellId", "==", cellId).get());
  return shards.flatMap(({ entries }) =>
    Object.entries(entries).map(([userId, entry]) => decodeCandidate(userId, entry)),
  );
}

/** Returns a loader that reads each cell at most once. Its results age, so keep it for one action or one job run. */
export function createCellLoader(context: ServerContext): CellLoader {
  const cellsById = new Map<string, Promise<Candidate[]>>();

  return (cellId) => {
    const cell = cellsById.get(cellId) ?? loadCell(context, cellId);
    cellsById.set(cellId, cell);
    return cell;
  };
}
