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
  const hasTables = venueQuery.status === "ready" && venueQuery.data.tables.length > 0;

  return (
    <Screen
      header={<VenueTabHeader title="Slots" />}
      footer={
        hasTables && <Button label="Publish slots" icon="add" onPress={() => navigation.navigate("PublishSlots")} />
      }
    >
      <QueryView query={venueQuery} skeleton={<SlotsSkeleton />}>
        {(venue) =>
          hasTables ? (
            <SlotCalendar venue={venue} />
          ) : (
            <NoTablesState>
              <Button label="Add tables" onPress={() => navigation.navigate("Tables")} />
            </NoTablesState>
          )
        }
      </QueryView>
    </Screen>
  );
}
