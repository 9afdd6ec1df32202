import type { Trait } from "../options";
import type { EpochMs } from "../time";
import type { PlannedDate } from "./plannedDate";

export const MAX_RATING = 5;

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

export function acceptsFeedback({ status }: PlannedDate): boolean {
  return status === "checkedIn" || status === "completed";
}

/** Each list is ordered newest first, and no trait is in both. */
export interface TraitPreferences {
  liked: Trait[];
  disliked: Trait[];
}

/** `preferenceMemories/{userId}` */
export interface PreferenceMemory extends TraitPreferences {
  userId: string;
  updatedAt: EpochMs;
}
