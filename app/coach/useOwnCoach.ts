import { useSession } from "@/contexts/SessionContext";
import type { Coach } from "@/domain/models/coach";
import { getQueryData } from "@/hooks/getQueryData";
import { useDocument } from "@/hooks/useDocument";

/** Returns null until the signed-in coach's document has loaded. */
export function useOwnCoach(): Coach | null {
  return getQueryData(useDocument("coaches", useSession().userId));
}
