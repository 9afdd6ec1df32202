import type { ProfileErrorReason } from "@/domain/actions/profileActions";
import { MAX_PHOTO_COUNT } from "@/domain/profileSchema";

export const profileErrorMessages: Record<ProfileErrorReason, string> = {
  photoUnreadable: "We couldn’t read that photo. Choose another one.",
  photoTooLarge: "That photo is too large. Choose a smaller one.",
  photoLimitReached: `You can have ${MAX_PHOTO_COUNT} photos. Remove or replace one first.`,
  cityNotFound: "We couldn’t find that city. Search again and choose it from the list.",
};
