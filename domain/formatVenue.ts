import type { VenueDetails } from "./models/venue";
import { formatPrice } from "./money";

/** "££". A currency that has no symbol uses "$". */
export function formatPriceBand({ priceBand, currency }: Pick<VenueDetails, "priceBand" | "currency">): string {
  const symbol = /\p{Sc}/u.exec(formatPrice(0, currency))?.[0] ?? "$";
  return symbol.repeat(priceBand);
}

/** "0.8 km". */
export function formatDistance(distanceKm: number): string {
  return `${distanceKm.toLocaleString(undefined, { minimumFractionDigits: 1, maximumFractionDigits: 1 })} km`;
}
