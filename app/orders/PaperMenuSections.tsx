import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { DashedLine } from "@/components/DashedLine";
import { spacing } from "@/constants/layout";
import { groupMenuItems } from "@/domain/menu";
import type { MenuItem } from "@/domain/models/order";

import { PaperMenuItem } from "./PaperMenuItem";
import type { Menu } from "./useMenu";

interface PaperMenuSectionsProps {
  menu: Menu;
  /** Omitted for a read-only menu. */
  renderControls?: (menuItem: MenuItem) => ReactElement;
}

/** Hides the items that are still priced in a currency that the venue has stopped using. */
export function PaperMenuSections({ menu, renderControls }: PaperMenuSectionsProps): ReactElement {
  const sections = groupMenuItems(menu.menuItems.filter(({ currency }) => currency === menu.venue.currency));

  if (sections.length === 0) {
    return (
      <AppText color="textInverseMuted" align="center">
        The menu isn’t in the app yet. The staff will bring you one.
      </AppText>
    );
  }
  return (
    <Column gap="lg">
      {sections.map(({ title, items }) => (
        <View key={title}>
          <AppText variant="overline" color="accentInverse" role="heading" style={styles.title}>
            {title}
          </AppText>
          {items.map((menuItem) => (
            <Fragment key={menuItem.id}>
              <DashedLine />
              <PaperMenuItem menuItem={menuItem}>{renderControls?.(menuItem)}</PaperMenuItem>
            </Fragment>
          ))}
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: spacing.sm },
});
