import { useSession } from "@/contexts/SessionContext";
import type { Profile } from "@/domain/models/profile";

import type { QueryState } from "./useCachedSource";
import { useRequiredDocument } from "./useRequiredDocument";

export function useOwnProfile(): QueryState<Profile> {
  return useRequiredDocument("profiles", useSession().userId);
}
