import type { Suspension } from "@/domain/models/review";

/** An account that inherited its suspension at sign-up has no name. */
export function formatSuspendedName({ displayName }: Suspension): string {
  return displayName ?? "New account";
}
