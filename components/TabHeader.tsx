import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/constants/layout";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";

import { AppText } from "./AppText";
import { Column } from "./Column";
import { Row } from "./Row";

interface TabHeaderProps {
  title: string;
  overline?: string;
  actions?: ReactNode;
}

/** The large header of a tab's root screen. */
export function TabHeader({ title, overline, actions }: TabHeaderProps): ReactElement {
  const titleVariant = useIsNarrowScreen() ? "heading" : "title";

  return (
    <Row gap="xs" style={styles.header}>
      <Column isFlexible>
        {overline !== undefined && (
          <AppText variant="overline" color="textMuted" numberOfLines={1}>
            {overline}
          </AppText>
        )}
        <AppText variant={titleVariant} role="heading" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 70, paddingHorizontal: spacing.screen, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
