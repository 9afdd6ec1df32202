import { array, boolean, type InferType, number, object, string } from "yup";

import { type Feedback, MAX_RATING } from "../models/feedback";
import { MODEL_ACTION_TIMEOUT_MS } from "../modelTimeouts";
import { TRAITS } from "../preferenceMemory";
import { MINUTE_MS } from "../time";
import { type ActionDefinitions, idSchema } from "./actionDefinition";

const MAX_NOTES_LENGTH = 1000;

export const feedbackAnswersSchema = object({
  met: boolean().required("Tell us whether you met."),
  rating: number()
    .integer()
    .min(1)
    .max(MAX_RATING)
    .nullable()
    .defined()
    .when("met", { is: true, then: (schema) => schema.required("Light one to five candles.") }),
  again: boolean()
    .nullable()
    .defined()
    .when("met", { is: true, then: (schema) => schema.required("Choose yes or no. They won’t be told.") }),
  notes: string().trim().defined().max(MAX_NOTES_LENGTH, `Keep your notes to ${MAX_NOTES_LENGTH} characters.`),
});

export type FeedbackAnswers = InferType<typeof feedbackAnswersSchema>;

export const feedbackActions = {
  submitFeedback: {
    audience: "member",
    schema: feedbackAnswersSchema.shape({ dateId: idSchema }),
    rateLimit: { maxCount: 20, windowMs: 10 * MINUTE_MS },
    timeoutMs: MODEL_ACTION_TIMEOUT_MS,
  },
  removeMemoryTraits: {
    audience: "member",
    schema: object({ traits: array(string().required().oneOf(TRAITS)).required().min(1).max(TRAITS.length) }),
  },
} satisfies ActionDefinitions;

export interface FeedbackOutputs {
  submitFeedback: { feedback: Feedback };
}

export type FeedbackErrorReason = "feedbackNotOpen";
