import type { ComponentType } from "react";

import { MAX_TASTE_COUNT, VALUE_COUNT } from "@/domain/profileSchema";

import { AgeRangeField } from "./AgeRangeField";
import { CityField } from "./CityField";
import { FirstNameField } from "./FirstNameField";
import { GenderField } from "./GenderField";
import { PaceField } from "./PaceField";
import type { ProfileFormValues } from "./profileForm";
import { SeekingField } from "./SeekingField";
import { TastesField } from "./TastesField";
import { ValuesField } from "./ValuesField";

/** In the order that onboarding asks them. */
export const QUESTION_NAMES = [
  "firstName",
  "gender",
  "seeking",
  "ageRange",
  "city",
  "values",
  "pace",
  "tastes",
] as const;
export type QuestionName = (typeof QUESTION_NAMES)[number];

interface ProfileQuestion {
  title: string;
  companionText: string;
  Field: ComponentType;
  /** Hides the heading while the keyboard is open, which would otherwise cover the results. */
  hasSearchResults?: boolean;
  fieldNames: (keyof ProfileFormValues)[];
  /** Returns the label of the disabled button while a selection is missing, and null once it is complete. */
  getSelectionPrompt?: (values: Partial<ProfileFormValues>) => string | null;
  getHint?: (values: Partial<ProfileFormValues>) => string;
}

export const PROFILE_QUESTIONS: Record<QuestionName, ProfileQuestion> = {
  firstName: {
    title: "What should we call you?",
    companionText: "A first name is all I need. It’s how I’ll introduce you.",
    Field: FirstNameField,
    fieldNames: ["firstName"],
  },
  gender: {
    title: "Which describes you best?",
    companionText: "This tells me who’s hoping to meet someone like you.",
    Field: GenderField,
    fieldNames: ["gender"],
    getSelectionPrompt: ({ gender }) => (gender === undefined ? "Choose one" : null),
  },
  seeking: {
    title: "Who would you like to meet?",
    companionText: "Choose as many as you like. It won’t appear on your profile.",
    Field: SeekingField,
    fieldNames: ["seeking"],
    getSelectionPrompt: ({ seeking = [] }) => (seeking.length === 0 ? "Choose at least one" : null),
  },
  ageRange: {
    title: "Which ages feel right to you?",
    companionText: "I never stretch this range, and you’ll always be inside theirs too.",
    Field: AgeRangeField,
    fieldNames: ["ageMin", "ageMax"],
  },
  city: {
    title: "Where would you like to date?",
    companionText: "Just the city. I never keep your exact location.",
    Field: CityField,
    hasSearchResults: true,
    fieldNames: ["cityId", "city"],
    getSelectionPrompt: ({ city }) => (city === "" ? "Choose a city" : null),
  },
  values: {
    title: "What matters most to you?",
    companionText: "Pick five. They count for more than anything else you tell me.",
    Field: ValuesField,
    fieldNames: ["values"],
    getSelectionPrompt: ({ values = [] }) =>
      values.length < VALUE_COUNT ? `Choose ${VALUE_COUNT - values.length} more` : null,
    getHint: ({ values = [] }) => `${values.length} of ${VALUE_COUNT} chosen`,
  },
  pace: {
    title: "How do you like things to unfold?",
    companionText: "There’s no right speed. It just helps when two people share one.",
    Field: PaceField,
    fieldNames: ["pace"],
    getSelectionPrompt: ({ pace }) => (pace === undefined ? "Choose one" : null),
  },
  tastes: {
    title: "What makes a good day out?",
    companionText: "Pick up to ten. They’ll give you something to talk about.",
    Field: TastesField,
    fieldNames: ["tastes"],
    getSelectionPrompt: ({ tastes = [] }) => (tastes.length === 0 ? "Choose at least one" : null),
    getHint: ({ tastes = [] }) => `${tastes.length} of up to ${MAX_TASTE_COUNT} chosen`,
  },
};
