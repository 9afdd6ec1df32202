import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { FooterAction } from "@/components/FooterAction";
import { getCheckInWindow, getCompletionTime } from "@/domain/dateRules";
import { formatTime } from "@/domain/formatTime";

import { AskAgainButton } from "../AskAgainButton";
import { formatTimeRange } from "../formatDateText";
import { CompletedDateStep } from "./CompletedDateStep";
import type { DateView } from "./DateView";
import { ReleasedDateStep } from "./ReleasedDateStep";

/** The footer of Date Detail, in every phase except `held`. */
export function DateNextStep(view: DateView): ReactElement {
  const navigation = useNavigation();
  const { plannedDate, phase } = view;
  const { timeZone } = plannedDate.venue;
  const { opensAt, closesAt } = getCheckInWindow(plannedDate);
  const params = { dateId: plannedDate.id };

  switch (phase) {
    case "confirmed":
    case "checkInOpen":
      return (
        <FooterAction
          label="Check in"
          icon="scan-outline"
          hint={
            phase === "checkInOpen"
              ? `Check-in is open until ${formatTime(closesAt, timeZone)}`
              : `Check in on the day, ${formatTimeRange({ start: opensAt, end: closesAt }, timeZone)}`
          }
          offlineHint="You need a connection to check in."
          variant={phase === "checkInOpen" ? "primary" : "secondary"}
          onPress={() => navigation.navigate("CheckIn", params)}
        />
      );
    case "waitingForOther":
      return (
        <Button label="See your check-in" variant="secondary" onPress={() => navigation.navigate("CheckIn", params)} />
      );
    case "checkedIn":
      return (
        <FooterAction
          label="Order at your table"
          icon="restaurant-outline"
          hint={`Ordering is open until ${formatTime(getCompletionTime(plannedDate), timeZone)}`}
          offlineHint="You need a connection to order."
          onPress={() => navigation.navigate("TableMenu", params)}
        />
      );
    case "completed":
      return <CompletedDateStep {...view} />;
    case "venueDeclined":
    case "venueCancelled":
    case "holdExpired":
      return <ReleasedDateStep {...view} />;
    default:
      // The key refetches the eligibility when `checkInClosed` becomes a no-show.
      return <AskAgainButton key={phase} participants={plannedDate} endedRequestId={plannedDate.requestId} />;
  }
}
