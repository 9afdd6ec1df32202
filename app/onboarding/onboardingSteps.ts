import { QUESTION_NAMES } from "@/app/profile/questions/profileQuestions";

export const STEP_NAMES = [...QUESTION_NAMES, "photos"] as const;
export type StepName = (typeof STEP_NAMES)[number];

export type OnboardingParamList = Record<StepName, undefined>;
