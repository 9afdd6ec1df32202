import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function MemberProfileScreen(): ReactElement {
  return <Screen title="MemberProfile" />;
}
