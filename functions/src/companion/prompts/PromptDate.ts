import type { VenueType } from "../../../../domain/options";
import type { PromptProfile } from "./promptProfile";

/** What a prompt may hold about an upcoming date. */
export interface PromptDate {
  otherMember: PromptProfile;
  venueName: string;
  venueType: VenueType;
  /** Negative once the date has started. */
  minutesUntilStart: number;
}
