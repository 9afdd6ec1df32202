import type { ReactElement } from "react";

import { ErrorState } from "@/components/ErrorState";
import { ListSkeleton } from "@/components/ListSkeleton";
import { Screen } from "@/components/Screen";
import { useUser } from "@/contexts/UserContext";

import type { ScreenProps } from "../navigation/routes";
import { MenuItemForm } from "./MenuItemForm";
import { useMenu } from "./useMenu";

export function MenuItemEditorScreen({ route }: ScreenProps<"MenuItemEditor">): ReactElement {
  const menu = useMenu(useUser().venueId);

  if (menu.status === "ready") {
    return <MenuItemForm menu={menu.data} menuItemId={route.params.menuItemId} />;
  }
  return (
    <Screen title="Menu item">
      {menu.status === "loading" ? <ListSkeleton /> : <ErrorState error={menu.error} onRetry={menu.retryQuery} />}
    </Screen>
  );
}
