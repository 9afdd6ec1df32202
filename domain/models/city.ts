import type { Coordinates } from "../geo";

/** A result of `searchCities`. The coordinates are the city centre. */
export interface City extends Coordinates {
  /** The GeoNames id. */
  id: number;
  name: string;
  /** The state, province or equivalent. Null if GeoNames has none. */
  regionName: string | null;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  countryName: string;
}
