import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { getQueryData } from "@/hooks/getQueryData";
import { useOwnVenue } from "@/hooks/useOwnVenue";

import { ApplicationStatusRow } from "../submissions/ApplicationStatusRow";

/** Says why members cannot see the signed-in venue yet, and opens its listing. Renders nothing once it is approved. */
export function ListingStatusNotice(): ReactElement | null {
  const navigation = useNavigation();
  const venue = getQueryData(useOwnVenue());

  if (venue === null || venue.reviewStatus === "approved") {
    return null;
  }
  return (
    <ApplicationStatusRow
      subject="listing"
      isRejected={venue.reviewStatus === "rejected"}
      pendingHint="Set up your tables, slots and menu while you wait."
      onPress={() => navigation.navigate("VenueListing")}
    />
  );
}
