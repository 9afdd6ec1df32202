import { boolean, object } from "yup";

import { articleContentSchema, articleIdSchema, coachDetailsSchema, venueInputSchema } from "../partnerSchemas";
import { PHOTO_UPLOAD_TIMEOUT_MS, photoBase64Schema } from "../photoUpload";
import { HOUR_MS } from "../time";
import { type ActionDefinitions, idSchema, type RateLimit } from "./actionDefinition";

// Each submission is work for a reviewer.
const SUBMISSION_RATE_LIMIT: RateLimit = { maxCount: 30, windowMs: HOUR_MS };

const venueApplicationSchema = venueInputSchema.shape({ coverPhotoBase64: photoBase64Schema.nullable() });

export const partnerActions = {
  applyAsVenue: {
    audience: "account",
    schema: venueApplicationSchema,
    rateLimit: SUBMISSION_RATE_LIMIT,
    timeoutMs: PHOTO_UPLOAD_TIMEOUT_MS,
  },
  submitVenueListing: {
    audience: "venue",
    // Without `coverPhotoBase64`, `keepsCover` decides between the current cover and none.
    schema: venueApplicationSchema.shape({ keepsCover: boolean().required() }),
    rateLimit: SUBMISSION_RATE_LIMIT,
    timeoutMs: PHOTO_UPLOAD_TIMEOUT_MS,
  },
  applyAsCoach: { audience: "account", schema: coachDetailsSchema, rateLimit: SUBMISSION_RATE_LIMIT },
  submitCoachProfile: { audience: "coach", schema: coachDetailsSchema, rateLimit: SUBMISSION_RATE_LIMIT },
  submitArticle: {
    audience: "coach",
    schema: articleContentSchema.shape({ articleId: articleIdSchema }),
    rateLimit: SUBMISSION_RATE_LIMIT,
  },
  deleteArticle: { audience: "coach", schema: object({ articleId: articleIdSchema }) },
  discardRevision: { audience: "account", schema: object({ submissionId: idSchema }) },
} satisfies ActionDefinitions;

export type PartnerErrorReason = "alreadyOnboarded" | "positionOutsideCity" | "venueRegionLocked" | "venueRegionInUse";
