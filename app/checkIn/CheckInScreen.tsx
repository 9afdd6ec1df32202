import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { QueryScreen } from "@/components/QueryScreen";
import { useUser } from "@/contexts/UserContext";
import { getDatePhase } from "@/domain/datePhase";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { useNow } from "@/hooks/useNow";

import { usePlannedDate } from "../dates/usePlannedDate";
import type { ScreenProps } from "../navigation/routes";
import { CheckInFrame } from "./CheckInFrame";
import { CheckInStatus } from "./CheckInStatus";
import { CodeEntry } from "./CodeEntry";

export function CheckInScreen({ navigation, route }: ScreenProps<"CheckIn">): ReactElement {
  const { dateId } = route.params;
  const { id: userId } = useUser();
  const nowMs = useNow();
  const isShortScreen = useIsShortScreen();
  const dateQuery = usePlannedDate(dateId);

  return (
    <QueryScreen title="Check-in" query={dateQuery}>
      {(plannedDate) => {
        const phase = getDatePhase(plannedDate, userId, nowMs);
        if (phase === "checkInOpen") {
          return <CodeEntry plannedDate={plannedDate} />;
        }
        const showsMenuButton = phase === "checkedIn";
        // On a short screen, a second button would cover the table name. The header also navigates back.
        const showsBackButton = !(showsMenuButton && isShortScreen);
        const footer = (
          <>
            {showsMenuButton && (
              <Button
                label="See the menu"
                icon="restaurant-outline"
                onPress={() => navigation.replace("TableMenu", { dateId })}
              />
            )}
            {showsBackButton && (
              <Button
                label="Back to your date"
                variant="secondary"
                onPress={() => navigation.popTo("DateDetail", { dateId })}
              />
            )}
          </>
        );
        return (
          <CheckInFrame plannedDate={plannedDate} footer={footer}>
            <CheckInStatus phase={phase} plannedDate={plannedDate} nowMs={nowMs} />
          </CheckInFrame>
        );
      }}
    </QueryScreen>
  );
}
