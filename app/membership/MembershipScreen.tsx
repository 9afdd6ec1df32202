import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function MembershipScreen(): ReactElement {
  return <Screen title="Membership" />;
}
