import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import MapView, { Marker } from "react-native-maps";

import { DARK_MAP_STYLE } from "@/constants/mapStyle";
import { calculateMapRegion } from "@/domain/mapRegion";
import type { VenueMapProps } from "@/services/adapters/VenueMapProps";

import { VenuePin } from "../VenuePin";

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function NativeVenueMap({ venues, selectedVenueId, onSelectVenue }: VenueMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const region = calculateMapRegion(venues);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  // Depends on the region's values, so that a selection does not undo the user's panning.
  useEffect(() => {
    mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <MapView
      ref={mapRef}
      initialRegion={region}
      customMapStyle={DARK_MAP_STYLE}
      userInterfaceStyle="dark"
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      style={StyleSheet.absoluteFill}
    >
      {venues.map(({ id, name, lat, lng }) => (
        <Marker
          key={id}
          coordinate={{ latitude: lat, longitude: lng }}
          anchor={CENTER_ANCHOR}
          zIndex={id === selectedVenueId ? 1 : 0}
          accessibilityLabel={`${name} on the map`}
          onPress={() => onSelectVenue(id)}
        >
          <VenuePin name={name} isSelected={id === selectedVenueId} pinCount={venues.length} />
        </Marker>
      ))}
    </MapView>
  );
}
