import { formatPriceBand } from "@/domain/formatVenue";
import type { ArticleContent, CoachDetails } from "@/domain/models/coach";
import type { Submission } from "@/domain/models/review";
import type { VenueDetails } from "@/domain/models/venue";
import { TRAIT_LABELS, VENUE_TYPE_LABELS } from "@/domain/optionLabels";

import { TOPIC_LABELS } from "../community/articleLabels";

// About a metre.
const COORDINATE_DECIMAL_COUNT = 5;

type TextsByLabel = Record<string, string>;

/** Both lists are empty if the lines of the field were only reordered or repeated. */
export interface FieldChange {
  label: string;
  removedLines: string[];
  addedLines: string[];
}

function describeVenue(venue: VenueDetails): TextsByLabel {
  return {
    Name: venue.name,
    "Kind of place": VENUE_TYPE_LABELS[venue.type],
    Cuisine: TRAIT_LABELS[venue.cuisine],
    "Price range": formatPriceBand(venue),
    Description: venue.description,
    Address: `${venue.address}, ${venue.city}`,
    Pin: [venue.lat, venue.lng].map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_COUNT)).join(", "),
    "Phone number": venue.phone,
  };
}

function describeCoach(coach: CoachDetails): TextsByLabel {
  return {
    Name: coach.name,
    Headline: coach.headline,
    Topics: coach.topics.map((topic) => TOPIC_LABELS[topic]).join(", "),
    About: coach.bio,
    "Training and experience": coach.credentials,
  };
}

function describeArticle(article: ArticleContent): TextsByLabel {
  return { Title: article.title, Topic: TOPIC_LABELS[article.topic], Text: article.body };
}

function listMissingLines(text: string, otherText: string): string[] {
  const otherLines = new Set(otherText.split("\n"));
  return text.split("\n").filter((line) => line.trim() !== "" && !otherLines.has(line));
}

function compareTexts(previousTexts: TextsByLabel, nextTexts: TextsByLabel): FieldChange[] {
  return Object.entries(nextTexts).flatMap(([label, next]) => {
    const previous = previousTexts[label] ?? "";
    if (previous === next) {
      return [];
    }
    return { label, removedLines: listMissingLines(previous, next), addedLines: listMissingLines(next, previous) };
  });
}

/** Compares the latest revision with the approved version, line by line. A venue's cover is not included. */
export function listRevisionChanges({ kind, content, approvedContent }: Submission): FieldChange[] {
  if (approvedContent === null) {
    return [];
  }
  switch (kind) {
    case "venue":
      return compareTexts(describeVenue(approvedContent), describeVenue(content));
    case "coach":
      return compareTexts(describeCoach(approvedContent), describeCoach(content));
    case "article":
      return compareTexts(describeArticle(approvedContent), describeArticle(content));
  }
}
