import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

import { VenueTabHeader } from "../venue/VenueTabHeader";
import { ArrivingBookings } from "./ArrivingBookings";
import { CurrentTableCode } from "./CurrentTableCode";

export function TableCodeScreen(): ReactElement {
  // A tab stays mounted in the background, where it must not keep rotating the code.
  const isFocused = useIsFocused();

  return (
    <Screen
      header={<VenueTabHeader title="Table code" />}
      offlineMessage="You’re offline. Reconnect for the next code."
    >
      {isFocused && <CurrentTableCode />}
      <ArrivingBookings />
    </Screen>
  );
}
