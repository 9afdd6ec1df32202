import type { PropsWithChildren, ReactElement, ReactNode } from "react";

import { Screen } from "@/components/Screen";
import type { PlannedDate } from "@/domain/models/plannedDate";

import { OtherMemberHeader } from "../dates/OtherMemberHeader";

interface CheckInFrameProps extends PropsWithChildren {
  plannedDate: PlannedDate;
  footer: ReactNode;
}

export function CheckInFrame({ plannedDate, footer, children }: CheckInFrameProps): ReactElement {
  return (
    <Screen header={<OtherMemberHeader title="Check-in" participants={plannedDate} />} footer={footer}>
      {children}
    </Screen>
  );
}
