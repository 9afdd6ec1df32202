import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { getQueryData } from "@/hooks/getQueryData";
import { useOwnVenue } from "@/hooks/useOwnVenue";

/** Says why members cannot see the signed-in venue yet, and opens its listing. Renders nothing once it is approved. */
export function ListingStatusNotice(): ReactElement | null {
  const navigation = useNavigation();
  const venue = getQueryData(useOwnVenue());

  if (venue === null || venue.reviewStatus === "approved") {
    return null;
  }
  const openListing = (): void => navigation.navigate("VenueListing");

  return (
    <ListGroup>
      {venue.reviewStatus === "rejected" ? (
        <ListRow
          leading={<IconTile icon="alert-circle-outline" color="danger" />}
          title="Your listing needs changes"
          subtitle="See what to fix, then send it again."
          onPress={openListing}
        />
      ) : (
        <ListRow
          icon="hourglass-outline"
          title="Your listing is in review"
          subtitle="Set up your tables, slots and menu while you wait."
          onPress={openListing}
        />
      )}
    </ListGroup>
  );
}
