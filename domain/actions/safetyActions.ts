import { object, string } from "yup";

import { REPORT_REASONS } from "../options";
import { HOUR_MS } from "../time";
import { type ActionDefinitions, idSchema, type RateLimit } from "./actionDefinition";

const MAX_REPORT_DETAILS_LENGTH = 1000;

const REPORT_RATE_LIMIT: RateLimit = { maxCount: 10, windowMs: HOUR_MS };

/** The fields that the report form and both report actions share. */
export const reportFormSchema = object({
  reason: string().required("Choose what happened.").oneOf(REPORT_REASONS),
  details: string().defined().trim().max(MAX_REPORT_DETAILS_LENGTH, "Keep it to 1,000 characters or fewer."),
});

export const safetyActions = {
  blockUser: { audience: "member", schema: object({ userId: idSchema }) },
  unblockUser: { audience: "member", schema: object({ userId: idSchema }) },
  reportUser: {
    audience: "member",
    schema: reportFormSchema.shape({ userId: idSchema }),
    rateLimit: REPORT_RATE_LIMIT,
  },
  reportCompanionMessage: {
    audience: "member",
    schema: reportFormSchema.shape({ messageId: idSchema }),
    rateLimit: REPORT_RATE_LIMIT,
  },
} satisfies ActionDefinitions;
