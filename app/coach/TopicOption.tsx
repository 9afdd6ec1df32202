import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { colors } from "@/constants/colors";
import { sizes, spacing } from "@/constants/layout";
import type { ArticleTopic } from "@/domain/models/coach";

import { ArticleCover } from "../community/ArticleCover";
import { TOPIC_LABELS } from "../community/articleLabels";

interface TopicOptionProps {
  topic: ArticleTopic;
  isSelected: boolean;
  onPress: () => void;
}

export function TopicOption({ topic, isSelected, onPress }: TopicOptionProps): ReactElement {
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onPress}>
      <Card style={[styles.card, isSelected && styles.selected]}>
        <ArticleCover topic={topic} variant="icon" />
        <AppText variant="subheading" style={styles.label}>
          {TOPIC_LABELS[topic]}
        </AppText>
        <Icon
          name={isSelected ? "checkmark-circle" : "ellipse-outline"}
          color={isSelected ? "accent" : "border"}
          size={sizes.iconLarge}
        />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: spacing.sm, paddingRight: spacing.lg },
  selected: { borderColor: colors.accent },
  label: { flex: 1 },
});
