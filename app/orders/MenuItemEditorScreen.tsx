import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function MenuItemEditorScreen(): ReactElement {
  return <Screen title="MenuItemEditor" />;
}
