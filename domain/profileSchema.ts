import { array, number, object, ref, string } from "yup";

import { MINIMUM_AGE } from "./age";
import { GENDERS, PACES, PERSONAL_VALUES, TASTES } from "./options";

const MAX_FIRST_NAME_LENGTH = 30;
export const MAX_PREFERRED_AGE = 99;
export const VALUE_COUNT = 5;
export const MAX_TASTE_COUNT = 10;
export const MAX_PHOTO_COUNT = 3;

// Combining marks (\p{M}) and the zero-width joiners are part of the spelling of Indic and Persian names.
const FIRST_NAME_PATTERN = /^\p{L}(?:[\p{L}\p{M} '’-]|\u200C|\u200D)*$/u;

const AGE_RANGE_MESSAGE = `Choose ages from ${MINIMUM_AGE} to ${MAX_PREFERRED_AGE}.`;

const preferredAgeSchema = number()
  .typeError(AGE_RANGE_MESSAGE)
  .required(AGE_RANGE_MESSAGE)
  .integer(AGE_RANGE_MESSAGE)
  .max(MAX_PREFERRED_AGE, AGE_RANGE_MESSAGE);

function hasNoDuplicates(items: string[]): boolean {
  return new Set(items).size === items.length;
}

const UNIQUE_ITEMS_TEST = { name: "unique", skipAbsent: true, test: hasNoDuplicates };

/** The fields of a profile that its member chooses, for the forms and for the server. */
export const profileSchema = object({
  firstName: string()
    .trim()
    .required("Enter your first name.")
    .max(MAX_FIRST_NAME_LENGTH, `Use at most ${MAX_FIRST_NAME_LENGTH} letters.`)
    .matches(FIRST_NAME_PATTERN, {
      message: "Use only letters, spaces, hyphens and apostrophes. No links, handles or numbers.",
      excludeEmptyString: true,
    }),
  gender: string().required().oneOf(GENDERS),
  seeking: array(string().required().oneOf(GENDERS)).required().min(1).max(GENDERS.length).test(UNIQUE_ITEMS_TEST),
  ageMin: preferredAgeSchema.min(MINIMUM_AGE, AGE_RANGE_MESSAGE),
  ageMax: preferredAgeSchema.min(ref("ageMin"), "The oldest age can’t be below the youngest."),
  cityId: number().required().integer().positive(),
  values: array(string().required().oneOf(PERSONAL_VALUES)).required().length(VALUE_COUNT).test(UNIQUE_ITEMS_TEST),
  pace: string().required().oneOf(PACES),
  tastes: array(string().required().oneOf(TASTES)).required().min(1).max(MAX_TASTE_COUNT).test(UNIQUE_ITEMS_TEST),
});
