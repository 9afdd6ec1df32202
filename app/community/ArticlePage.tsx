import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";
import type { ArticleContent } from "@/domain/models/coach";

import { ArticleBlockView } from "./ArticleBlockView";
import { ArticleCover } from "./ArticleCover";
import { formatReadingTime, TOPIC_LABELS } from "./articleLabels";
import { parseArticleBody } from "./parseArticleBody";

interface ArticlePageProps {
  content: ArticleContent;
  /** Omitted while it loads. */
  coachName?: string;
}

/** An article on paper, the same for its readers, its author and its reviewer. */
export function ArticlePage({ content: { title, topic, body }, coachName }: ArticlePageProps): ReactElement {
  const blocks = useMemo(() => parseArticleBody(body), [body]);

  return (
    <View style={styles.page}>
      <ArticleCover topic={topic} variant="banner" />
      <Column gap="lg" style={styles.text}>
        <Column gap="sm" style={styles.header}>
          <AppText variant="overline" color="accentInverse">
            {TOPIC_LABELS[topic]}
          </AppText>
          <AppText variant="title" color="textInverse" role="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="textInverseMuted">
            {coachName !== undefined && `By ${coachName} · `}
            {formatReadingTime(body)}
          </AppText>
        </Column>
        {blocks.map((block, index) => (
          <ArticleBlockView key={index} block={block} />
        ))}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { overflow: "hidden", borderRadius: radii.card, backgroundColor: colors.surfaceInverse },
  text: { padding: spacing.screen, paddingBottom: spacing.xxl },
  header: { paddingBottom: spacing.lg, borderBottomWidth: 1, borderBottomColor: colors.dividerInverse },
});
