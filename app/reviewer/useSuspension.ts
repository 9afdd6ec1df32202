import type { Suspension } from "@/domain/models/review";
import { getQueryData } from "@/hooks/getQueryData";
import { useQuery } from "@/hooks/useQuery";
import { buildUserSuspensionQuery } from "@/services/queries/reviewQueries";

/** Returns null while it loads, and if the account is not suspended. */
export function useSuspension(userId: string): Suspension | null {
  return getQueryData(useQuery(buildUserSuspensionQuery(userId)))?.[0] ?? null;
}
