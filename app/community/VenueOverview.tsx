import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Column } from "@/components/Column";
import { Row } from "@/components/Row";
import { formatPriceBand } from "@/domain/formatVenue";
import type { VenueDetails } from "@/domain/models/venue";
import { TRAIT_LABELS, VENUE_TYPE_LABELS } from "@/domain/optionLabels";

import { VenueContactRows } from "./VenueContactRows";

export const VENUE_BANNER_HEIGHT = 196;

interface VenueOverviewProps {
  venue: Omit<VenueDetails, "timeZone">;
  isReviewed?: boolean;
}

/** The text of a listing, the same for members, its owner and its reviewer. It follows the cover. */
export function VenueOverview({ venue, isReviewed = false }: VenueOverviewProps): ReactElement {
  return (
    <>
      <Column gap="sm">
        <AppText variant="overline" color="accent">
          {VENUE_TYPE_LABELS[venue.type]} in {venue.city}
        </AppText>
        <AppText variant="title" role="heading">
          {venue.name}
        </AppText>
        <Row isWrapping>
          <Badge label={TRAIT_LABELS[venue.cuisine]} icon="restaurant-outline" />
          <Badge label={formatPriceBand(venue)} />
          {isReviewed && <Badge label="Reviewed by us" icon="checkmark-circle" tone="success" />}
        </Row>
      </Column>
      <AppText>{venue.description}</AppText>
      <VenueContactRows venue={venue} />
    </>
  );
}
