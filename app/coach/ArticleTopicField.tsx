import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Row } from "@/components/Row";
import { Section } from "@/components/Section";
import { Touchable } from "@/components/Touchable";
import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";
import { ARTICLE_TOPICS, type ArticleContent } from "@/domain/models/coach";

import { ArticleCover } from "../community/ArticleCover";
import { TOPIC_LABELS } from "../community/articleLabels";

export function ArticleTopicField(): ReactElement {
  const { field } = useController<ArticleContent, "topic">({ name: "topic" });

  return (
    <Section title={`Topic · ${TOPIC_LABELS[field.value]}`}>
      <Row gap="xs" role="radiogroup" aria-label="Topic">
        {ARTICLE_TOPICS.map((topic) => (
          <Touchable
            key={topic}
            role="radio"
            aria-label={TOPIC_LABELS[topic]}
            aria-checked={topic === field.value}
            onPress={() => field.onChange(topic)}
            style={[styles.option, topic === field.value && styles.selected]}
          >
            <ArticleCover topic={topic} variant="tile" />
          </Touchable>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    padding: 2,
    borderWidth: 2,
    borderRadius: radii.tile + spacing.xs,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.accent },
});
