import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/TabHeader";

import { HeaderActions } from "../navigation/HeaderActions";

export function TodayScreen(): ReactElement {
  return <Screen header={<TabHeader title="Today" actions={<HeaderActions />} />} />;
}
