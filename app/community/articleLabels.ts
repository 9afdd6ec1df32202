import type { ArticleContent, ArticleTopic } from "@/domain/models/coach";

const WORDS_PER_MINUTE = 200;

export const TOPIC_LABELS: Record<ArticleTopic, string> = {
  firstDates: "First dates",
  conversation: "Conversation",
  confidence: "Confidence",
  safety: "Staying safe",
  relationships: "Relationships",
};

/** "3 min read". */
export function formatReadingTime(body: string): string {
  const wordCount = body.trim().split(/\s+/).length;
  return `${Math.ceil(wordCount / WORDS_PER_MINUTE)} min read`;
}

/** "Conversation · 3 min read". */
export function formatArticleCaption({ topic, body }: ArticleContent): string {
  return `${TOPIC_LABELS[topic]} · ${formatReadingTime(body)}`;
}
