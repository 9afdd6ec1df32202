import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { EmptyState } from "@/components/EmptyState";
import { QuillIllustration } from "@/components/illustrations/QuillIllustration";
import { PageSkeleton } from "@/components/PageSkeleton";
import { QueryList } from "@/components/QueryList";
import { spacing } from "@/constants/layout";
import { ARTICLE_TOPICS, type ArticleTopic } from "@/domain/models/coach";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { buildListedArticlesQuery } from "@/services/queries/communityQueries";

import { ArticleCard } from "./ArticleCard";
import { TOPIC_LABELS } from "./articleLabels";

export function ArticleDirectory(): ReactElement {
  const [selectedTopic, setSelectedTopic] = useState<ArticleTopic | null>(null);
  const articles = usePagedQuery(buildListedArticlesQuery(selectedTopic));

  return (
    <>
      <View role="radiogroup" aria-label="Topic">
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.topics}>
          {[null, ...ARTICLE_TOPICS].map((topic) => (
            <Chip
              key={topic}
              role="radio"
              label={topic === null ? "All" : TOPIC_LABELS[topic]}
              isSelected={topic === selectedTopic}
              onPress={() => setSelectedTopic(topic)}
            />
          ))}
        </ScrollView>
      </View>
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

const styles = StyleSheet.create({
  topics: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
