import type { Coordinates } from "@/domain/geo";
import { getCellIdsInRange } from "@/domain/geoCells";
import type { VenueType } from "@/domain/options";

import type { QuerySpec } from "../backend/Backend";

export const VENUE_PAGE_SIZE = 20;

/** Null selects every value. */
export interface VenueFilter {
  type: VenueType | null;
  priceBand: number | null;
}

/** Selects by geographic cell, so the result can hold venues beyond the search radius. */
export function buildListedVenuesQuery(center: Coordinates, { type, priceBand }: VenueFilter): QuerySpec<"venues"> {
  const filters: QuerySpec<"venues">["filters"] = [
    ["isListed", "==", true],
    ["cellId", "in", getCellIdsInRange(center)],
  ];
  if (type !== null) {
    filters.push(["type", "==", type]);
  }
  if (priceBand !== null) {
    filters.push(["priceBand", "==", priceBand]);
  }
  return { collection: "venues", filters, orderBy: ["name", "asc"], limit: VENUE_PAGE_SIZE };
}
