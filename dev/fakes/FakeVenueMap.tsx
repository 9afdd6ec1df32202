import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { Touchable } from "@/components/Touchable";
import { VenuePin } from "@/components/VenuePin";
import type { Coordinates } from "@/domain/geo";
import { calculateMapRegion, type MapRegion } from "@/domain/mapRegion";
import type { VenueMapProps } from "@/services/adapters/VenueMapProps";

import { FakeMapBackground } from "./FakeMapBackground";

function calculatePinPosition({ lat, lng }: Coordinates, region: MapRegion): ViewStyle {
  return {
    left: `${50 + (100 * (lng - region.longitude)) / region.longitudeDelta}%`,
    top: `${50 - (100 * (lat - region.latitude)) / region.latitudeDelta}%`,
  };
}

/** Positions the app's own pins on a drawn map. */
export function FakeVenueMap({ venues, selectedVenueId, onSelectVenue }: VenueMapProps): ReactElement {
  const region = calculateMapRegion(venues);

  return (
    <View style={StyleSheet.absoluteFill}>
      <FakeMapBackground />
      {venues.map((venue) => (
        <Touchable
          key={venue.id}
          aria-label={`${venue.name} on the map`}
          onPress={() => onSelectVenue(venue.id)}
          style={[styles.pin, calculatePinPosition(venue, region), venue.id === selectedVenueId && styles.selectedPin]}
        >
          <VenuePin name={venue.name} isSelected={venue.id === selectedVenueId} pinCount={venues.length} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { position: "absolute", marginRight: "-100%", transform: [{ translateX: "-50%" }, { translateY: "-50%" }] },
  selectedPin: { zIndex: 1 },
});
