import type { MemberIds, Participants } from "./models/pair";

export function getOtherUserId({ memberIds }: { memberIds: MemberIds }, userId: string): string {
  return memberIds[0] === userId ? memberIds[1] : memberIds[0];
}

/** Returns the stored first name of `userId`, or a neutral name once that member has requested deletion. */
export function getFirstName({ firstNames }: Participants, userId: string): string {
  return firstNames[userId] ?? "Former member";
}

export function getOtherFirstName(participants: Participants, userId: string): string {
  return getFirstName(participants, getOtherUserId(participants, userId));
}
