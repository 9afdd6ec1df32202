import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { QuillIllustration } from "@/components/illustrations/QuillIllustration";
import { PageSkeleton } from "@/components/PageSkeleton";
import { QueryList } from "@/components/QueryList";
import { ARTICLE_TOPICS, type ArticleTopic } from "@/domain/models/coach";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { buildListedArticlesQuery } from "@/services/queries/communityQueries";

import { ArticleCard } from "./ArticleCard";
import { TOPIC_LABELS } from "./articleLabels";
import { FilterBar } from "./FilterBar";

export function ArticleDirectory(): ReactElement {
  const [selectedTopic, setSelectedTopic] = useState<ArticleTopic | null>(null);
  const articles = usePagedQuery(buildListedArticlesQuery(selectedTopic));

  return (
    <>
      <FilterBar
        label="Topic"
        values={ARTICLE_TOPICS}
        valueLabels={TOPIC_LABELS}
        selectedValue={selectedTopic}
        onChange={setSelectedTopic}
      />
      <QueryList
        query={articles}
        renderItem={(article, index) => <ArticleCard article={article} isFeatured={index === 0} />}
        getItemKey={({ id }) => id}
        skeleton={<PageSkeleton />}
        emptyState={
          <EmptyState
            illustration={<QuillIllustration />}
            title={selectedTopic === null ? "Nothing to read yet" : "Nothing on this yet"}
            message="Articles from our coaches appear here once we’ve reviewed them."
          >
            {selectedTopic !== null && (
              <Button label="Show all topics" variant="secondary" onPress={() => setSelectedTopic(null)} />
            )}
          </EmptyState>
        }
      />
    </>
  );
}
