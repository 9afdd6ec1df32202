import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { useOwnVenue } from "@/hooks/useOwnVenue";

import type { ScreenProps } from "../navigation/routes";
import { NoTablesState } from "./NoTablesState";
import { SlotScheduleForm } from "./SlotScheduleForm";

export function PublishSlotsScreen({ navigation }: ScreenProps<"PublishSlots">): ReactElement {
  const venueQuery = useOwnVenue();

  if (venueQuery.status === "ready" && venueQuery.data.tables.length > 0) {
    return <SlotScheduleForm venue={venueQuery.data} />;
  }
  return (
    <Screen title="Publish slots">
      <QueryView query={venueQuery}>
        {() => (
          <NoTablesState>
            <Button label="Add tables" onPress={() => navigation.navigate("Tables")} />
          </NoTablesState>
        )}
      </QueryView>
    </Screen>
  );
}
