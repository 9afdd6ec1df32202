import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { MediaCard } from "@/components/MediaCard";
import type { Article } from "@/domain/models/coach";

import { ArticleCover } from "./ArticleCover";
import { formatReadingTime, TOPIC_LABELS } from "./articleLabels";

interface ArticleCardProps {
  article: Article;
  isFeatured?: boolean;
}

export function ArticleCard({ article, isFeatured = false }: ArticleCardProps): ReactElement {
  const navigation = useNavigation();

  return (
    <MediaCard
      media={<ArticleCover topic={article.topic} variant={isFeatured ? "banner" : "thumbnail"} />}
      overline={TOPIC_LABELS[article.topic]}
      title={article.title}
      caption={`${article.coachName} · ${formatReadingTime(article.body)}`}
      isFeatured={isFeatured}
      onPress={() => navigation.navigate("Article", { articleId: article.id })}
    />
  );
}
