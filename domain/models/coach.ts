import type { EpochMs } from "../time";
import type { ListingState } from "./venue";

// Part of the stored data format: append, but never rename or remove an entry.
export const ARTICLE_TOPICS = ["firstDates", "conversation", "confidence", "safety", "relationships"] as const;
export type ArticleTopic = (typeof ARTICLE_TOPICS)[number];

/** The reviewed content of a coach's profile. */
export interface CoachDetails {
  name: string;
  headline: string;
  topics: ArticleTopic[];
  bio: string;
  credentials: string;
}

/** `coaches/{userId}` */
export interface Coach extends CoachDetails, ListingState {
  id: string;
}

/** The reviewed content of an article. */
export interface ArticleContent {
  title: string;
  topic: ArticleTopic;
  /** The Markdown subset that `parseArticleBody` reads. */
  body: string;
}

/** `articles/{articleId}`. It is listed only while its coach is listed too. */
export interface Article extends ArticleContent, ListingState {
  id: string;
  coachId: string;
  /** A copy of the coach's name, which `syncPartnerListings` keeps current. */
  coachName: string;
  /** When the first revision was approved. */
  publishedAt: EpochMs | null;
}
