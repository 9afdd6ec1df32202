import { type ReactElement, useState } from "react";

import type { ScreenProps } from "../navigation/routes";
import { ReportConfirmation } from "./ReportConfirmation";
import { ReportForm } from "./ReportForm";

export function ReportScreen({ navigation, route }: ScreenProps<"Report">): ReactElement {
  const [isSent, setIsSent] = useState(false);

  return isSent ? (
    <ReportConfirmation target={route.params} onBlocked={() => navigation.popToTop()} />
  ) : (
    <ReportForm target={route.params} onSent={() => setIsSent(true)} />
  );
}
