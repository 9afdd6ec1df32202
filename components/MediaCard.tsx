import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/constants/layout";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Column } from "./Column";
import { Touchable } from "./Touchable";

interface MediaCardProps extends PropsWithChildren {
  media: ReactNode;
  title: string;
  overline?: string;
  caption: string;
  /** Puts `media` above the text, at the full width, instead of beside it. */
  isFeatured?: boolean;
  onPress: () => void;
}

/** A list card for an article, a coach or a submission. `children` follow the caption. */
export function MediaCard({
  media,
  title,
  overline,
  caption,
  isFeatured = false,
  onPress,
  children,
}: MediaCardProps): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <Card style={isFeatured ? styles.featured : styles.compact}>
        {media}
        <Column gap="xs" isFlexible={!isFeatured} style={isFeatured && styles.featuredText}>
          {overline !== undefined && (
            <AppText variant="overline" color="accent">
              {overline}
            </AppText>
          )}
          <AppText variant={isFeatured ? "heading" : "subheading"} numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {caption}
          </AppText>
          {children}
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  compact: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  featured: { gap: 0, padding: 0, overflow: "hidden" },
  featuredText: { padding: spacing.lg },
});
