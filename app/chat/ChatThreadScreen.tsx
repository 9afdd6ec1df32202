import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function ChatThreadScreen(): ReactElement {
  return <Screen title="ChatThread" />;
}
