import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { useOwnVenue } from "@/hooks/useOwnVenue";

import { NoTablesState } from "./NoTablesState";
import { SlotCalendar } from "./SlotCalendar";
import { SlotsSkeleton } from "./SlotsSkeleton";
import { VenueTabHeader } from "./VenueTabHeader";

export function SlotsScreen(): ReactElement {
  const navigation = useNavigation();
  const venueQuery = useOwnVenue();

  if (venueQuery.status === "ready" && venueQuery.data.tables.length > 0) {
    return <SlotCalendar venue={venueQuery.data} />;
  }
  return (
    <Screen header={<VenueTabHeader title="Slots" />} onRefresh={venueQuery.retryQuery}>
      <QueryView query={venueQuery} skeleton={<SlotsSkeleton />}>
        {() => (
          <NoTablesState>
            <Button label="Add tables" onPress={() => navigation.navigate("Tables")} />
          </NoTablesState>
        )}
      </QueryView>
    </Screen>
  );
}
