import { parsePhoneNumberFromString } from "libphonenumber-js";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import type { VenueDetails } from "@/domain/models/venue";
import { useOpenUrl } from "@/hooks/useOpenUrl";

interface VenueContactRowsProps {
  venue: Pick<VenueDetails, "name" | "address" | "city" | "phone" | "lat" | "lng">;
}

function buildMapUrl({ lat, lng, name }: VenueContactRowsProps["venue"]): string {
  const label = encodeURIComponent(name);
  return Platform.OS === "ios" ? `maps:?ll=${lat},${lng}&q=${label}` : `geo:0,0?q=${lat},${lng}(${label})`;
}

export function VenueContactRows({ venue }: VenueContactRowsProps): ReactElement {
  const openUrl = useOpenUrl();

  return (
    <ListGroup>
      <ListRow
        icon="location-outline"
        title={`${venue.address}, ${venue.city}`}
        subtitle="Open in Maps"
        onPress={() => openUrl(buildMapUrl(venue))}
      />
      <ListRow
        icon="call-outline"
        title={parsePhoneNumberFromString(venue.phone)?.formatInternational() ?? venue.phone}
        subtitle="Call about access or allergies"
        onPress={() => openUrl(`tel:${venue.phone}`)}
      />
    </ListGroup>
  );
}
