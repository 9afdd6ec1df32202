import type { Participants } from "./models/pair";
import { getOtherUserId } from "./participants";

/** A deletion request removes the member's stored first name. */
export function isFormerMember({ firstNames }: Participants, userId: string): boolean {
  return !(userId in firstNames);
}

/** Returns the other member's name for the start of a sentence. */
export function getOtherNameAsSubject(participants: Participants, userId: string): string {
  return participants.firstNames[getOtherUserId(participants, userId)] ?? "A former member";
}

/** Returns the other member's name for the middle or end of a sentence. */
export function getOtherNameAsObject(participants: Participants, userId: string): string {
  return participants.firstNames[getOtherUserId(participants, userId)] ?? "a former member";
}
