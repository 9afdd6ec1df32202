import type { ReactElement } from "react";

import { QueryScreen } from "@/components/QueryScreen";
import { useUser } from "@/contexts/UserContext";

import type { ScreenProps } from "../navigation/routes";
import { MenuItemForm } from "./MenuItemForm";
import { useMenu } from "./useMenu";

export function MenuItemEditorScreen({ route }: ScreenProps<"MenuItemEditor">): ReactElement {
  const menuQuery = useMenu(useUser().venueId);

  return (
    <QueryScreen title="Menu item" query={menuQuery}>
      {(menu) => <MenuItemForm menu={menu} menuItemId={route.params.menuItemId} />}
    </QueryScreen>
  );
}
