import type { Article, ArticleContent, Coach, CoachDetails } from "@/domain/models/coach";
import type { SubmissionKind, SubmissionOf, VenueSubmission } from "@/domain/models/review";
import type { ListingState, Venue } from "@/domain/models/venue";
import type { VenueInput } from "@/domain/partnerSchemas";

import { START_TIME_MS } from "../support/startTime";
import { BRISTOL } from "./accounts";

export const VENUE_INPUT: VenueInput = {
  name: "Little Vine",
  type: "wineBar",
  cuisine: "spanish",
  priceBand: 2,
  description: "Twelve seats, a short list of Spanish wines and tapas made behind the bar. Quiet enough to talk.",
  address: "4 Christmas Steps",
  phone: "+441174960456",
  cityId: BRISTOL.cityId,
  lat: 51.4566,
  lng: -2.5974,
};

export const COACH_DETAILS: CoachDetails = {
  name: "Nadia Rahman",
  headline: "Dating coach for people who dread small talk",
  topics: ["firstDates", "conversation"],
  bio: "I spent ten years as a couples counsellor, and kept wishing I had met people sooner. Now I help with the first evening.",
  credentials: "MSc in Counselling Psychology. In private practice since 2014.",
};

export const ARTICLE_CONTENT: ArticleContent = {
  title: "What to do with a silence",
  topic: "conversation",
  body: [
    "Somewhere after the first drink, the talk will stop. **Nothing has gone wrong.** A pause is two people deciding where to go next.",
    "## Three ways back in",
    "- Return to something they said earlier\n- Notice the room out loud\n- Say, simply, *I’m enjoying this*",
    "> A good question beats a good story.",
    "If nerves are the trouble, try [a slow breathing exercise](https://example.com/breathing) on your way there.",
  ].join("\n\n"),
};

/** A first revision that has been pending since `START_TIME_MS`. */
export function buildSubmission<Kind extends SubmissionKind, Content>(
  fields: Pick<SubmissionOf<Kind, Content>, "id" | "kind" | "ownerId" | "content"> &
    Partial<SubmissionOf<Kind, Content>>,
): SubmissionOf<Kind, Content> {
  return {
    revisionId: "first",
    approvedContent: null,
    reviewStatus: "pending",
    rejectReason: null,
    submittedAt: START_TIME_MS,
    ...fields,
  };
}

/** The submission that agrees with the content and the review status of `venue`. */
export function buildVenueSubmission(venue: Venue): VenueSubmission {
  const { id, ownerId, reviewStatus, rejectReason } = venue;
  const { name, type, cuisine, priceBand, description, address, phone, currency, coverPhotoId } = venue;
  const { cityId, city, countryCode, timeZone, lat, lng } = venue;
  const content = {
    ...{ name, type, cuisine, priceBand, description, address, phone, currency, coverPhotoId },
    ...{ cityId, city, countryCode, timeZone, lat, lng },
  };
  const approvedContent = reviewStatus === "approved" ? content : null;
  return buildSubmission({ id, kind: "venue", ownerId, content, approvedContent, reviewStatus, rejectReason });
}

const LISTED_STATE: ListingState = { reviewStatus: "approved", rejectReason: null, isListed: true };

export function buildCoach(id: string, overrides: Partial<Coach> = {}): Coach {
  return { ...COACH_DETAILS, ...LISTED_STATE, id, ...overrides };
}

export function buildArticle(id: string, coachId: string, overrides: Partial<Article> = {}): Article {
  const authorship = { coachId, coachName: COACH_DETAILS.name, publishedAt: START_TIME_MS };
  return { ...ARTICLE_CONTENT, ...LISTED_STATE, ...authorship, id, ...overrides };
}
