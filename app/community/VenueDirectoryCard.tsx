import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { MediaCard } from "@/components/MediaCard";
import { VenueCover } from "@/components/VenueCover";
import { formatPriceBand } from "@/domain/formatVenue";
import type { Venue } from "@/domain/models/venue";
import { TRAIT_LABELS, VENUE_TYPE_LABELS } from "@/domain/optionLabels";

const COVER_SIZE = 96;

interface VenueDirectoryCardProps {
  venue: Venue;
}

export function VenueDirectoryCard({ venue }: VenueDirectoryCardProps): ReactElement {
  const navigation = useNavigation();

  return (
    <MediaCard
      media={<VenueCover venue={venue} height={COVER_SIZE} />}
      overline={VENUE_TYPE_LABELS[venue.type]}
      title={venue.name}
      caption={`${TRAIT_LABELS[venue.cuisine]} · ${formatPriceBand(venue)}\n${venue.address}`}
      onPress={() => navigation.navigate("VenueDetail", { venueId: venue.id })}
    />
  );
}
