import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { TabHeader } from "@/components/TabHeader";
import { spacing } from "@/constants/layout";
import { getQueryData } from "@/hooks/getQueryData";

import { HeaderActions } from "../navigation/HeaderActions";
import { PastDateList } from "./PastDateList";
import { RequestList } from "./RequestList";
import { UpcomingDateList } from "./UpcomingDateList";
import { useDatesBadgeCount } from "./useDatesBadgeCount";
import { useLiveRequests } from "./useLiveRequests";

type Segment = "requests" | "upcoming" | "past";

export function DatesScreen(): ReactElement {
  const badgeCount = useDatesBadgeCount();
  const liveRequests = getQueryData(useLiveRequests()) ?? [];
  const [chosenSegment, setChosenSegment] = useState<Segment | null>(null);

  const hasOnlyRequests = liveRequests.length > 0 && liveRequests.every(({ dateId }) => dateId === null);
  const segment = chosenSegment ?? (badgeCount > 0 || hasOnlyRequests ? "requests" : "upcoming");

  return (
    <Screen header={<TabHeader title="Dates" actions={<HeaderActions />} />} isScrollable={false}>
      <View style={styles.segments}>
        <SegmentedControl
          options={[
            { value: "requests", label: "Requests", badgeCount },
            { value: "upcoming", label: "Upcoming" },
            { value: "past", label: "Past" },
          ]}
          selectedValue={segment}
          onChange={setChosenSegment}
        />
      </View>
      {segment === "requests" && <RequestList />}
      {segment === "upcoming" && <UpcomingDateList />}
      {segment === "past" && <PastDateList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
