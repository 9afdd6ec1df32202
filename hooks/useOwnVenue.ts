import { useUser } from "@/contexts/UserContext";
import type { Venue } from "@/domain/models/venue";

import type { QueryState } from "./useCachedSource";
import { useRequiredDocument } from "./useRequiredDocument";

export function useOwnVenue(): QueryState<Venue> {
  return useRequiredDocument("venues", useUser().venueId);
}
