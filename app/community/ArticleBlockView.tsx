import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { typography } from "@/constants/typography";

import { ArticleSpan } from "./ArticleSpan";
import type { ArticleBlock } from "./parseArticleBody";

interface ArticleBlockViewProps {
  block: ArticleBlock;
}

export function ArticleBlockView({ block }: ArticleBlockViewProps): ReactElement {
  const spans = block.spans.map((span, index) => <ArticleSpan key={index} span={span} />);

  switch (block.type) {
    case "heading":
      return (
        <AppText variant="subheading" color="textInverse" role="heading" style={styles.heading}>
          {spans}
        </AppText>
      );
    case "quote":
      return (
        <View style={styles.quote}>
          <AppText variant="subheading" color="accentInverse" style={styles.quoteText}>
            {spans}
          </AppText>
        </View>
      );
    case "listItem":
      return (
        <View style={styles.listItem}>
          <AppText variant="reading" color="accentInverse" style={styles.marker}>
            {block.marker}
          </AppText>
          <AppText variant="reading" color="textInverse" style={styles.listText}>
            {spans}
          </AppText>
        </View>
      );
    case "paragraph":
      return (
        <AppText variant="reading" color="textInverse">
          {spans}
        </AppText>
      );
  }
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
  quote: { marginVertical: spacing.sm, paddingLeft: spacing.lg, borderLeftWidth: 3, borderLeftColor: colors.primary },
  quoteText: { fontFamily: typography.companion.fontFamily },
  listItem: { flexDirection: "row", marginVertical: -spacing.xs },
  marker: { minWidth: spacing.screen, paddingRight: spacing.xs, fontFamily: typography.button.fontFamily },
  listText: { flex: 1 },
});
