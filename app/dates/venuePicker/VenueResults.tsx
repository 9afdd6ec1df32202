import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useRef } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { PullToRefresh } from "@/components/PullToRefresh";
import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";
import { useAdapters } from "@/contexts/AdaptersContext";
import type { VenueAvailability } from "@/domain/actions/bookingActions";
import { calculateDistanceKm, type Coordinates } from "@/domain/geo";

import { VenueOption } from "./VenueOption";

const MAP_HEIGHT_RATIO = 0.21;

export interface TableSelection {
  venueId: string | null;
  slotId: string | null;
}

interface VenueResultsProps {
  venues: VenueAvailability[];
  /** The point from which distances are measured. */
  origin: Coordinates;
  selection: TableSelection;
  onSelect: (selection: TableSelection) => void;
  onRefresh: () => void;
  header: ReactElement;
  footer: ReactElement;
}

/** The map above the list, nearest first. The list offers everything that the map does. */
export function VenueResults({
  venues,
  origin,
  selection,
  onSelect,
  onRefresh,
  header,
  footer,
}: VenueResultsProps): ReactElement {
  const { VenueMap } = useAdapters();
  const { height: windowHeight } = useWindowDimensions();
  const options = venues
    .map((availability) => ({ ...availability, distanceKm: calculateDistanceKm(origin, availability.venue) }))
    .sort((left, right) => left.distanceKm - right.distanceKm);
  const listRef = useRef<FlashListRef<(typeof options)[number]>>(null);

  function showVenue(venueId: string): void {
    if (venueId !== selection.venueId) {
      onSelect({ venueId, slotId: null });
    }
    void listRef.current?.scrollToIndex({
      index: options.findIndex(({ venue }) => venue.id === venueId),
      animated: true,
    });
  }

  return (
    <>
      <View style={[styles.map, { height: windowHeight * MAP_HEIGHT_RATIO }]}>
        <VenueMap
          venues={venues.map(({ venue }) => venue)}
          selectedVenueId={selection.venueId}
          onSelectVenue={showVenue}
        />
      </View>
      <FlashList
        ref={listRef}
        data={options}
        keyExtractor={({ venue }) => venue.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <VenueOption
              {...item}
              isHighlighted={item.venue.id === selection.venueId}
              selectedSlotId={selection.slotId}
              onSelectSlot={(slotId) => onSelect({ venueId: item.venue.id, slotId })}
            />
          </View>
        )}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={footer}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: {
    overflow: "hidden",
    marginHorizontal: spacing.screen,
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  header: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  item: { paddingBottom: spacing.md },
});
