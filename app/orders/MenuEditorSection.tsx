import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { ListGroup } from "@/components/ListGroup";
import { Row } from "@/components/Row";
import { spacing } from "@/constants/layout";
import type { MenuSection } from "@/domain/menu";

import { MenuEditorRow } from "./MenuEditorRow";

interface MenuEditorSectionProps {
  section: MenuSection;
  venueCurrency: string;
}

export function MenuEditorSection({ section, venueCurrency }: MenuEditorSectionProps): ReactElement {
  return (
    <Column gap="sm">
      <Row style={styles.header}>
        <AppText variant="subheading" role="heading" style={styles.title}>
          {section.title}
        </AppText>
        <AppText variant="badge" color="textMuted" aria-hidden>
          Mark sold out
        </AppText>
      </Row>
      <ListGroup>
        {section.items.map((menuItem) => (
          <MenuEditorRow key={menuItem.id} menuItem={menuItem} venueCurrency={venueCurrency} />
        ))}
      </ListGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "baseline", paddingTop: spacing.sm, paddingRight: spacing.lg },
  title: { flex: 1 },
});
