import type { ArticleContent, CoachDetails } from "@/domain/models/coach";
import type { VenueInput } from "@/domain/partnerSchemas";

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
  name: "Nadia Okafor",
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
