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

/** `openers/{dateId}_{userId}`: the latest openers that a member drafted for a date. */
export interface OpenerSet {
  userId: string;
  dateId: string;
  /** The member whom the openers describe. Their erasure deletes the set. */
  otherUserId: string;
  openers: string[];
  createdAt: EpochMs;
}
