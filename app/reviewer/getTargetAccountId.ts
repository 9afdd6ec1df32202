import type { Report } from "@/domain/models/safety";
import { ERASED_USER_ID } from "@/domain/models/user";

/** Returns null if the report is about the companion or an erased account. */
export function getTargetAccountId({ targetUserId }: Report): string | null {
  return targetUserId === ERASED_USER_ID ? null : targetUserId;
}
