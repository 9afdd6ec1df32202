import type { EpochMs } from "../time";

/** `companionMessages/{messageId}` */
export interface CompanionMessage {
  id: string;
  userId: string;
  author: "member" | "companion";
  body: string;
  /** The date that the message is about, or null in the general conversation. */
  dateId: string | null;
  /** The other member of that date. Their erasure deletes the companion's messages about them. */
  otherUserId: string | null;
  createdAt: EpochMs;
}

/** The id of a member's message. The user id keeps one member's `clientMessageId` from addressing another's document. */
export function getCompanionMessageId(clientMessageId: string, userId: string): string {
  return `${clientMessageId}_${userId}`;
}

/** `openers/{dateId}_{userId}`: the latest openers that a member drafted for a date. */
export interface OpenerSet {
  userId: string;
  dateId: string;
  /** The member whom the openers describe. Their erasure deletes the set. */
  otherUserId: string;
  /** The `draftId` of the `draftOpeners` call that stored the set. */
  draftId: string;
  openers: string[];
  createdAt: EpochMs;
}

export const OPENER_COUNT = 3;

export function getOpenerSetId(dateId: string, userId: string): string {
  return `${dateId}_${userId}`;
}
