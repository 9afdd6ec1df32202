import { type InferType, string } from "yup";

import { profileFormSchema, type ProfileFormValues } from "@/app/profile/questions/profileForm";
import { PROFILE_QUESTIONS, QUESTION_NAMES, type QuestionName } from "@/app/profile/questions/profileQuestions";
import { MINIMUM_AGE } from "@/domain/age";
import { MAX_PREFERRED_AGE } from "@/domain/profileSchema";
import type { StoredDraft } from "@/hooks/useStoredDraft";

import { STEP_NAMES, type StepName } from "./onboardingSteps";

const SUGGESTED_AGE_DIFFERENCE = 6;

export const onboardingDraftSchema = profileFormSchema.shape({ stepName: string().required().oneOf(STEP_NAMES) });

export type OnboardingDraft = StoredDraft<InferType<typeof onboardingDraftSchema>>;

function clampAge(age: number): number {
  return Math.min(Math.max(age, MINIMUM_AGE), MAX_PREFERRED_AGE);
}

export function buildDefaultValues(memberAge: number): Partial<ProfileFormValues> {
  const ageMin = clampAge(memberAge - SUGGESTED_AGE_DIFFERENCE);
  const ageMax = clampAge(memberAge + SUGGESTED_AGE_DIFFERENCE);
  return { firstName: "", seeking: [], ageMin, ageMax, city: "", values: [], tastes: [] };
}

function isAnswered(questionName: QuestionName, values: Partial<ProfileFormValues>): boolean {
  return profileFormSchema.pick(PROFILE_QUESTIONS[questionName].fieldNames).isValidSync(values);
}

/** Returns the steps up to the stored one, or up to the first unanswered question if that comes earlier. */
export function listResumedSteps({ stepName, ...values }: OnboardingDraft["initialValue"]): StepName[] {
  const lastStepName = QUESTION_NAMES.find((name) => name === stepName || !isAnswered(name, values)) ?? "photos";
  return STEP_NAMES.slice(0, STEP_NAMES.indexOf(lastStepName) + 1);
}
