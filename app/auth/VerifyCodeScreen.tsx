import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function VerifyCodeScreen(): ReactElement {
  return <Screen title="VerifyCode" />;
}
