import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { FooterAction } from "@/components/FooterAction";
import { MenuCardIllustration } from "@/components/illustrations/MenuCardIllustration";
import { ListSkeleton } from "@/components/ListSkeleton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { useUser } from "@/contexts/UserContext";
import { groupMenuItems, MAX_MENU_ITEM_COUNT } from "@/domain/menu";
import { getQueryData } from "@/hooks/getQueryData";

import { VenueTabHeader } from "../venue/VenueTabHeader";
import { MenuEditorSection } from "./MenuEditorSection";
import { useMenu } from "./useMenu";

export function MenuScreen(): ReactElement {
  const navigation = useNavigation();
  const menuQuery = useMenu(useUser().venueId);
  const menu = getQueryData(menuQuery);
  const isFull = menu?.menuItems.length === MAX_MENU_ITEM_COUNT;

  const footer = menu !== null && (
    <FooterAction
      label="Add an item"
      icon="add"
      hint={isFull ? `A menu holds ${MAX_MENU_ITEM_COUNT} items. Delete one to add another.` : undefined}
      offlineHint="You need a connection to change the menu."
      isDisabled={isFull}
      onPress={() => navigation.navigate("MenuItemEditor", { menuItemId: null })}
    />
  );

  return (
    <Screen header={<VenueTabHeader title="Menu" />} footer={footer} onRefresh={menuQuery.retryQuery}>
      {menu?.menuItems.length === 0 && (
        <EmptyState
          illustration={<MenuCardIllustration />}
          title="Write your menu"
          message="Add a few drinks and plates. Guests order them from the table once they’ve checked in."
        />
      )}
      <QueryView query={menuQuery} skeleton={<ListSkeleton leading="none" />}>
        {({ venue, menuItems }) =>
          groupMenuItems(menuItems).map((section) => (
            <MenuEditorSection key={section.title} section={section} venueCurrency={venue.currency} />
          ))
        }
      </QueryView>
    </Screen>
  );
}
