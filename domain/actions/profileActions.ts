import { object, string } from "yup";

import type { City } from "../models/city";
import { PHOTO_UPLOAD_TIMEOUT_MS, photoBase64Schema, type PhotoErrorReason } from "../photoUpload";
import { profileSchema } from "../profileSchema";
import { HOUR_MS } from "../time";
import { type ActionDefinitions, idSchema } from "./actionDefinition";

export const MIN_CITY_QUERY_LENGTH = 2;
export const MAX_CITY_QUERY_LENGTH = 80;

// Onboarding uses every action except `updateProfile` before the caller is an onboarded member.
export const profileActions = {
  searchCities: {
    audience: "account",
    schema: object({ query: string().trim().required().min(MIN_CITY_QUERY_LENGTH).max(MAX_CITY_QUERY_LENGTH) }),
  },
  completeOnboarding: { audience: "account", schema: profileSchema },
  updateProfile: { audience: "member", schema: profileSchema, rateLimit: { maxCount: 60, windowMs: HOUR_MS } },
  uploadProfilePhoto: {
    audience: "account",
    schema: object({ photoBase64: photoBase64Schema, replacedPhotoId: idSchema.optional() }),
    rateLimit: { maxCount: 30, windowMs: HOUR_MS },
    timeoutMs: PHOTO_UPLOAD_TIMEOUT_MS,
  },
  removeProfilePhoto: { audience: "account", schema: object({ photoId: idSchema }) },
  setFirstProfilePhoto: { audience: "account", schema: object({ photoId: idSchema }) },
} satisfies ActionDefinitions;

export interface ProfileOutputs {
  searchCities: { cities: City[] };
  uploadProfilePhoto: { photoId: string };
}

export type ProfileErrorReason = PhotoErrorReason | "photoLimitReached" | "cityNotFound";
