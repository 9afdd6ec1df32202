import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { getCheckInWindow } from "@/domain/dateRules";
import { formatTime } from "@/domain/formatTime";
import type { PlannedDate } from "@/domain/models/plannedDate";

interface CheckInPromptProps {
  title: string;
  plannedDate: PlannedDate;
}

export function CheckInPrompt({ title, plannedDate }: CheckInPromptProps): ReactElement {
  const { name, timeZone } = plannedDate.venue;
  const closingTime = formatTime(getCheckInWindow(plannedDate).closesAt, timeZone);

  return (
    <Column gap="sm">
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <AppText color="textMuted">
        Ask the team at {name} to show it to you. Check-in is open until {closingTime}.
      </AppText>
    </Column>
  );
}
