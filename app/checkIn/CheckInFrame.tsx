import type { PropsWithChildren, ReactElement, ReactNode } from "react";

import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import { useUser } from "@/contexts/UserContext";
import type { PlannedDate } from "@/domain/models/plannedDate";
import { getOtherFirstName, getOtherUserId } from "@/domain/participants";

import { SafetyButton } from "../safety/SafetyButton";

interface CheckInFrameProps extends PropsWithChildren {
  plannedDate: PlannedDate;
  footer: ReactNode;
}

export function CheckInFrame({ plannedDate, footer, children }: CheckInFrameProps): ReactElement {
  const { id: userId } = useUser();
  const safetyButton = (
    <SafetyButton userId={getOtherUserId(plannedDate, userId)} firstName={getOtherFirstName(plannedDate, userId)} />
  );

  return (
    <Screen header={<StackHeader title="Check-in" actions={safetyButton} />} footer={footer}>
      {children}
    </Screen>
  );
}
