import { ActionError } from "../../../domain/ActionError";
import { getCountryCurrency } from "../../../domain/currencies";
import { calculateDistanceKm, SEARCH_RADIUS_KM } from "../../../domain/geo";
import type { VenueDetails } from "../../../domain/models/venue";
import type { VenueInput } from "../../../domain/partnerSchemas";
import { getCityById } from "../profile/cities";

/** Completes `input` with the name, country, time zone and currency of its city. The result has no cover. */
export async function resolveVenueDetails(input: VenueInput): Promise<VenueDetails> {
  const city = await getCityById(input.cityId);
  const distanceKm = calculateDistanceKm(city, input);
  if (distanceKm > SEARCH_RADIUS_KM) {
    throw new ActionError("positionOutsideCity", `distanceKm=${distanceKm} from cityId=${input.cityId} is too large`);
  }
  return { ...city, ...input, currency: getCountryCurrency(city.countryCode), coverPhotoId: null };
}
