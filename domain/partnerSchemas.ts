import { array, type InferType, number, object, string, type StringSchema } from "yup";

import { idSchema } from "./actions/actionDefinition";
import { MAX_CONTACT_LENGTH, normalizeContact } from "./contact";
import { ARTICLE_TOPICS } from "./models/coach";
import { CUISINES, VENUE_TYPES } from "./options";

export const PRICE_BANDS = [1, 2, 3, 4];

/** The maximum length of each text field. */
export const MAX_LENGTHS = {
  name: 50,
  description: 400,
  address: 120,
  headline: 80,
  bio: 600,
  credentials: 300,
  title: 80,
  body: 10_000,
};

/** Keeps the ids that the app chooses for articles apart from the venue and user ids in `submissions`. */
export const ARTICLE_ID_PREFIX = "article-";

export const articleIdSchema = idSchema.matches(new RegExp(`^${ARTICLE_ID_PREFIX}`));

const INVALID_PHONE_MESSAGE = "Enter the number with its country code, like +44.";

function createTextSchema(maxLength: number, requiredMessage: string): StringSchema<string> {
  return string().trim().required(requiredMessage).max(maxLength, `Use at most ${maxLength} characters.`);
}

export const venueInputSchema = object({
  name: createTextSchema(MAX_LENGTHS.name, "Enter your venue’s name."),
  type: string().required("Choose the closest match.").oneOf(VENUE_TYPES),
  cuisine: string().required("Choose the closest match.").oneOf(CUISINES),
  priceBand: number().required("Choose a price range.").oneOf(PRICE_BANDS),
  description: createTextSchema(MAX_LENGTHS.description, "Describe the place in a sentence or two."),
  address: createTextSchema(MAX_LENGTHS.address, "Enter the street address."),
  phone: string()
    .transform((input: unknown) => (typeof input === "string" ? (normalizeContact(input)?.value ?? input) : input))
    .defined()
    .max(MAX_CONTACT_LENGTH, INVALID_PHONE_MESSAGE)
    .test(
      "phone",
      INVALID_PHONE_MESSAGE,
      (phone: unknown) => typeof phone === "string" && normalizeContact(phone)?.kind === "phone",
    ),
  cityId: number().required().integer(),
  lat: number().required().min(-90).max(90),
  lng: number().required().min(-180).max(180),
});

export type VenueInput = InferType<typeof venueInputSchema>;

export const coachDetailsSchema = object({
  name: createTextSchema(MAX_LENGTHS.name, "Enter the name you work under."),
  headline: createTextSchema(MAX_LENGTHS.headline, "Say in a line what you do."),
  topics: array(string().required().oneOf(ARTICLE_TOPICS))
    .required()
    .min(1, "Choose at least one.")
    .max(ARTICLE_TOPICS.length)
    .test("unique", (topics: string[] | undefined) => new Set(topics).size === topics?.length),
  bio: createTextSchema(MAX_LENGTHS.bio, "Tell members a little about your work."),
  credentials: createTextSchema(MAX_LENGTHS.credentials, "List your training or experience."),
});

export const articleContentSchema = object({
  title: createTextSchema(MAX_LENGTHS.title, "Give your article a title."),
  topic: string().required().oneOf(ARTICLE_TOPICS),
  body: createTextSchema(MAX_LENGTHS.body, "Write your article first."),
});
