import { array, type InferType, number, object, string } from "yup";

import { profileFormSchema } from "@/app/profile/questions/profileForm";
import { PROFILE_QUESTIONS, QUESTION_NAMES, type QuestionName } from "@/app/profile/questions/profileQuestions";
import { MINIMUM_AGE } from "@/domain/age";
import { GENDERS, PACES, PERSONAL_VALUES, TASTES } from "@/domain/options";
import { MAX_PREFERRED_AGE } from "@/domain/profileSchema";

import { STEP_NAMES } from "./onboardingSteps";

export const DRAFT_STORAGE_KEY = "onboardingDraft";

const SUGGESTED_AGE_DIFFERENCE = 6;

/** Checks only types and options, since a draft's answers can be incomplete. */
const draftSchema = object({
  stepName: string().required().oneOf(STEP_NAMES),
  values: object({
    firstName: string().defined(),
    gender: string().oneOf(GENDERS),
    seeking: array(string().required().oneOf(GENDERS)).required(),
    ageMin: number().required(),
    ageMax: number().required(),
    cityId: number(),
    city: string().defined(),
    values: array(string().required().oneOf(PERSONAL_VALUES)).required(),
    pace: string().oneOf(PACES),
    tastes: array(string().required().oneOf(TASTES)).required(),
  }).required(),
}).required();

export type OnboardingDraft = InferType<typeof draftSchema>;

function clampAge(age: number): number {
  return Math.min(Math.max(age, MINIMUM_AGE), MAX_PREFERRED_AGE);
}

function buildEmptyDraft(memberAge: number): OnboardingDraft {
  const ageMin = clampAge(memberAge - SUGGESTED_AGE_DIFFERENCE);
  const ageMax = clampAge(memberAge + SUGGESTED_AGE_DIFFERENCE);
  return {
    stepName: "firstName",
    values: { firstName: "", seeking: [], ageMin, ageMax, city: "", values: [], tastes: [] },
  };
}

function isAnswered(questionName: QuestionName, values: OnboardingDraft["values"]): boolean {
  return profileFormSchema.pick(PROFILE_QUESTIONS[questionName].fieldNames).isValidSync(values);
}

/** Returns the stored draft, at a step no later than its first unanswered question, or an empty one if it is invalid. */
export function parseDraft(storedValue: unknown, memberAge: number): OnboardingDraft {
  if (!draftSchema.isValidSync(storedValue, { strict: true })) {
    return buildEmptyDraft(memberAge);
  }
  const { stepName, values } = storedValue;
  const questionName = QUESTION_NAMES.find((name) => name === stepName || !isAnswered(name, values));
  return { stepName: questionName ?? "photos", values };
}
