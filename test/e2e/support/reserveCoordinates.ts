import { mkdirSync } from "node:fs";
import path from "node:path";

import { DATA_DIRECTORY } from "@/dev/server/dataDirectory";
import type { Coordinates } from "@/domain/geo";

const COLUMN_COUNT = 179;

/** Returns the centre of a geographic cell in the far south that no other test on these emulators has used. */
export function reserveCoordinates(): Coordinates {
  let index = 0;
  // `mkdirSync` is atomic across workers, and returns undefined if the directory exists.
  while (mkdirSync(path.join(DATA_DIRECTORY, "reserved-cells", String(index)), { recursive: true }) === undefined) {
    index++;
  }
  return { lat: -52.5 + Math.floor(index / COLUMN_COUNT), lng: -177 + 2 * (index % COLUMN_COUNT) };
}
