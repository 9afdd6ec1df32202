import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function FeedbackScreen(): ReactElement {
  return <Screen title="Feedback" />;
}
