import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Chip } from "@/components/Chip";
import { Row } from "@/components/Row";
import { Sheet } from "@/components/Sheet";
import { spacing } from "@/constants/layout";
import { VENUE_TYPE_LABELS } from "@/domain/optionLabels";
import { VENUE_TYPES } from "@/domain/options";
import type { VenueFilter } from "@/services/queries/venueDirectoryQueries";

const ANY_PRICE_OPTION = { priceBand: null, label: "Any price" };

const PRICE_OPTIONS = [
  ANY_PRICE_OPTION,
  { priceBand: 1, label: "Inexpensive" },
  { priceBand: 2, label: "Mid-range" },
  { priceBand: 3, label: "Upmarket" },
  { priceBand: 4, label: "Special occasion" },
];

interface VenueFilterBarProps {
  filter: VenueFilter;
  onChange: (filter: VenueFilter) => void;
}

export function VenueFilterBar({ filter, onChange }: VenueFilterBarProps): ReactElement {
  const [isPriceSheetOpen, setIsPriceSheetOpen] = useState(false);
  const selectedPrice = PRICE_OPTIONS.find(({ priceBand }) => priceBand === filter.priceBand) ?? ANY_PRICE_OPTION;

  function selectPriceBand(priceBand: number | null): void {
    onChange({ ...filter, priceBand });
    setIsPriceSheetOpen(false);
  }

  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        <Chip
          label={selectedPrice.label}
          accessibilityLabel={`Price: ${selectedPrice.label}`}
          icon="options-outline"
          isSelected={filter.priceBand !== null}
          onPress={() => setIsPriceSheetOpen(true)}
        />
        <Row role="radiogroup" aria-label="Kind of place">
          {[null, ...VENUE_TYPES].map((type) => (
            <Chip
              key={type}
              role="radio"
              label={type === null ? "All" : VENUE_TYPE_LABELS[type]}
              isSelected={type === filter.type}
              onPress={() => onChange({ ...filter, type })}
            />
          ))}
        </Row>
      </ScrollView>
      <Sheet isOpen={isPriceSheetOpen} onClose={() => setIsPriceSheetOpen(false)} title="What would you like to spend?">
        <Row isWrapping role="radiogroup" aria-label="Price">
          {PRICE_OPTIONS.map(({ priceBand, label }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={priceBand === filter.priceBand}
              onPress={() => selectPriceBand(priceBand)}
            />
          ))}
        </Row>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
