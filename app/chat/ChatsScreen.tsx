import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function ChatsScreen(): ReactElement {
  return <Screen title="Chats" />;
}
