// Mobile networks route this number to the emergency services in most countries.
const DEFAULT_EMERGENCY_NUMBER = "112";

const COUNTRY_CODES_BY_NUMBER: Record<string, string[]> = {
  "000": ["AU"],
  "100": ["IL", "NP"],
  "10111": ["ZA"],
  "105": ["PE"],
  "110": ["CN", "JP", "TW"],
  "111": ["NZ"],
  "113": ["VN"],
  "122": ["EG"],
  "123": ["CO"],
  "133": ["CL"],
  "15": ["PK"],
  "190": ["BR"],
  "191": ["TH"],
  "911": ["AR", "CA", "CR", "DO", "EC", "JO", "MX", "PA", "PH", "PR", "PY", "US", "UY"],
  "999": ["AE", "BD", "BH", "GB", "HK", "KE", "MY", "QA", "SA", "SG"],
};

/** Returns the general emergency number of an ISO 3166-1 alpha-2 country, or its police number if it has none. */
export function getEmergencyNumber(countryCode = ""): string {
  const entry = Object.entries(COUNTRY_CODES_BY_NUMBER).find(([, countryCodes]) => countryCodes.includes(countryCode));
  return entry?.[0] ?? DEFAULT_EMERGENCY_NUMBER;
}
