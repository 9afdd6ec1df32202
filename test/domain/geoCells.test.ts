import * as fc from "fast-check";

import { calculateDistanceKm, SEARCH_RADIUS_KM } from "@/domain/geo";
import { getCellId, getCellIdsInRange } from "@/domain/geoCells";

import { BRISTOL } from "../builders/accounts";

function createDegreesArbitrary(maxDegrees: number) {
  return fc.noBias(fc.integer({ min: -maxDegrees * 1000, max: maxDegrees * 1000 })).map((value) => value / 1000);
}

describe("calculateDistanceKm", () => {
  it("measures 171 km from Bristol to London", () => {
    expect(calculateDistanceKm(BRISTOL, { lat: 51.50853, lng: -0.12574 })).toBeCloseTo(171, 0);
  });
});

describe("getCellIdsInRange", () => {
  it("returns one cell at the centre of a cell", () => {
    expect(getCellIdsInRange({ lat: 51.5, lng: -3 })).toEqual(["r141c88"]);
  });

  it("returns four cells at a corner", () => {
    expect(getCellIdsInRange({ lat: 52, lng: -2 })).toHaveLength(4);
  });

  it("crosses the antimeridian", () => {
    expect(getCellIdsInRange({ lat: -16.5, lng: 179.9 })).toContain(getCellId({ lat: -16.5, lng: -179.9 }));
  });

  it("includes the cell of every point within the search radius", () => {
    const centers = fc.record({ lat: createDegreesArbitrary(80), lng: createDegreesArbitrary(179) });
    const offsets = fc.record({ lat: createDegreesArbitrary(0.4), lng: createDegreesArbitrary(1) });

    const property = fc.property(centers, offsets, (center, offset) => {
      const point = { lat: center.lat + offset.lat, lng: center.lng + offset.lng };
      fc.pre(calculateDistanceKm(center, point) <= SEARCH_RADIUS_KM);

      expect(getCellIdsInRange(center)).toContain(getCellId(point));
    });

    fc.assert(property, { seed: 20270114, numRuns: 2000 });
  });
});
