import type { Coordinates } from "../geo";
import type { Gender, Pace, PersonalValue, Taste } from "../options";
import type { CalendarDate, EpochMs } from "../time";

export interface LateCancellation {
  cancelledAt: EpochMs;
  /** True if a block caused the cancellation. */
  isBlock: boolean;
}

/** `profiles/{userId}`. The coordinates are the city centre. */
export interface Profile extends Coordinates {
  userId: string;
  firstName: string;
  birthDate: CalendarDate;
  gender: Gender;
  seeking: Gender[];
  ageMin: number;
  ageMax: number;
  /** The GeoNames id of `city`. */
  cityId: number;
  city: string;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  timeZone: string;
  values: PersonalValue[];
  pace: Pace;
  tastes: Taste[];
  paused: boolean;
  lateCancellations: LateCancellation[];
}

export interface BlurredPhoto {
  id: string;
  blurredDataUri: string;
}

/** `photos/{photoId}` */
export interface Photo extends BlurredPhoto {
  userId: string;
  /** The original's path in the blob store: `users/{userId}/photos/{photoId}.jpg`. */
  storagePath: string;
  /** 1 to 3, with no gaps. */
  order: number;
  /** From `createPhotoDescriptor`, for the comparison with visual references. */
  descriptor: number[];
}

/** `profileSummaries/{userId}`: everything that another member may read about a member. */
export interface ProfileSummary extends Pick<Profile, "userId" | "firstName" | "city" | "values" | "pace" | "tastes"> {
  age: number;
  photos: BlurredPhoto[];
}
