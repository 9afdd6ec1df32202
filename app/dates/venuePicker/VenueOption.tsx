import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { Column } from "@/components/Column";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { Touchable } from "@/components/Touchable";
import { VenueCover } from "@/components/VenueCover";
import type { VenueAvailability } from "@/domain/actions/bookingActions";
import { formatTime } from "@/domain/formatTime";
import { formatDistance, formatPriceBand } from "@/domain/formatVenue";
import { TRAIT_LABELS, VENUE_TYPE_LABELS } from "@/domain/optionLabels";

const COVER_SIZE = 64;

interface VenueOptionProps extends VenueAvailability {
  distanceKm: number;
  isHighlighted: boolean;
  selectedSlotId: string | null;
  onSelectSlot: (slotId: string) => void;
}

export function VenueOption({
  venue,
  slots,
  distanceKm,
  isHighlighted,
  selectedSlotId,
  onSelectSlot,
}: VenueOptionProps): ReactElement {
  const navigation = useNavigation();
  const facts = [TRAIT_LABELS[venue.cuisine], formatPriceBand(venue), formatDistance(distanceKm)];

  return (
    <Card variant={isHighlighted ? "highlighted" : "default"}>
      <Touchable onPress={() => navigation.navigate("VenueDetail", { venueId: venue.id })}>
        <Row gap="md">
          <VenueCover venue={venue} height={COVER_SIZE} />
          <Column isFlexible>
            <AppText variant="overline" color="textMuted">
              {VENUE_TYPE_LABELS[venue.type]}
            </AppText>
            <AppText variant="subheading">{venue.name}</AppText>
            <AppText variant="caption" color="textMuted">
              {facts.join(" · ")}
            </AppText>
          </Column>
          <Icon name="chevron-forward" color="textMuted" />
        </Row>
      </Touchable>
      <Row isWrapping role="radiogroup" aria-label={`Times at ${venue.name}`}>
        {slots.map(({ slotId, startAt }) => (
          <Chip
            key={slotId}
            role="radio"
            label={formatTime(startAt, venue.timeZone)}
            accessibilityLabel={`${formatTime(startAt, venue.timeZone)} at ${venue.name}`}
            isSelected={slotId === selectedSlotId}
            onPress={() => onSelectSlot(slotId)}
          />
        ))}
      </Row>
    </Card>
  );
}
