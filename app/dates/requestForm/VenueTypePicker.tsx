import type { ReactElement } from "react";

import { Chip } from "@/components/Chip";
import { Row } from "@/components/Row";
import { Section } from "@/components/Section";
import { VENUE_TYPE_LABELS } from "@/domain/optionLabels";
import { VENUE_TYPES, type VenueType } from "@/domain/options";

interface VenueTypePickerProps {
  selectedType: VenueType;
  onChange: (venueType: VenueType) => void;
}

export function VenueTypePicker({ selectedType, onChange }: VenueTypePickerProps): ReactElement {
  return (
    <Section title="Kind of place">
      <Row isWrapping role="radiogroup" aria-label="Kind of place">
        {VENUE_TYPES.map((venueType) => (
          <Chip
            key={venueType}
            role="radio"
            label={VENUE_TYPE_LABELS[venueType]}
            isSelected={venueType === selectedType}
            onPress={() => onChange(venueType)}
          />
        ))}
      </Row>
    </Section>
  );
}
