import type { Trait } from "../options";
import type { EpochMs } from "../time";

/** `feedback/{dateId}_{userId}`, private to its author. */
export interface Feedback {
  dateId: string;
  userId: string;
  met: boolean;
  /** 1 to 5. Null, like `again`, if the two did not meet. */
  rating: number | null;
  again: boolean | null;
  notes: string;
  createdAt: EpochMs;
}

export function getFeedbackId(dateId: string, userId: string): string {
  return `${dateId}_${userId}`;
}

/** `preferenceMemories/{userId}` */
export interface PreferenceMemory {
  userId: string;
  liked: Trait[];
  disliked: Trait[];
  updatedAt: EpochMs;
}
