// These lists are part of the stored data format: append to them, but never reorder, rename or remove an entry.

export const GENDERS = ["woman", "man", "nonBinary"] as const;
export type Gender = (typeof GENDERS)[number];

export const PACES = ["slow", "steady", "quick"] as const;
export type Pace = (typeof PACES)[number];

export const PERSONAL_VALUES = [
  "honesty",
  "curiosity",
  "family",
  "kindness",
  "ambition",
  "humour",
  "adventure",
  "faith",
  "creativity",
  "loyalty",
  "health",
  "independence",
  "community",
  "growth",
  "stability",
  "nature",
  "generosity",
  "fairness",
  "playfulness",
  "simplicity",
] as const;
export type PersonalValue = (typeof PERSONAL_VALUES)[number];

export const CUISINES = [
  "italian",
  "japanese",
  "french",
  "indian",
  "mexican",
  "thai",
  "spanish",
  "chinese",
  "middleEastern",
  "korean",
  "caribbean",
  "british",
  "seafood",
  "plantBased",
] as const;
export type Cuisine = (typeof CUISINES)[number];

export const ACTIVITIES = [
  "liveMusic",
  "hiking",
  "cinema",
  "cooking",
  "galleries",
  "reading",
  "dancing",
  "cycling",
  "theatre",
  "boardGames",
  "travel",
  "running",
  "comedy",
  "swimming",
] as const;
type Activity = (typeof ACTIVITIES)[number];

export const TASTES = [...CUISINES, ...ACTIVITIES] as const;
export type Taste = Cuisine | Activity;

/** A profile attribute that preference memory can hold as liked or disliked. */
export type Trait = PersonalValue | Pace | Taste;

export const VENUE_TYPES = ["restaurant", "wineBar", "cafe", "cocktailBar", "pub"] as const;
export type VenueType = (typeof VENUE_TYPES)[number];

export const REPORT_REASONS = [
  "harassment",
  "feltUnsafe",
  "fakeProfile",
  "underage",
  "inappropriateContent",
  "scam",
  "other",
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];
