import type { ComponentProps, ReactElement } from "react";

import { Badge } from "@/components/Badge";
import { MediaCard } from "@/components/MediaCard";
import { Row } from "@/components/Row";
import type { ArticleContent } from "@/domain/models/coach";

import { ArticleCover } from "../community/ArticleCover";
import { formatArticleCaption } from "../community/articleLabels";

interface OwnArticleCardProps {
  content: ArticleContent;
  badge: ComponentProps<typeof Badge>;
  onPress: () => void;
}

export function OwnArticleCard({ content, badge, onPress }: OwnArticleCardProps): ReactElement {
  return (
    <MediaCard
      media={<ArticleCover topic={content.topic} variant="thumbnail" />}
      title={content.title.trim() === "" ? "Untitled" : content.title}
      caption={formatArticleCaption(content)}
      onPress={onPress}
    >
      <Row>
        <Badge {...badge} />
      </Row>
    </MediaCard>
  );
}
