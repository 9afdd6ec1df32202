import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import MapView, { type LatLng, Marker } from "react-native-maps";

import { colors } from "@/constants/colors";
import { DARK_MAP_STYLE } from "@/constants/mapStyle";
import { calculateMapRegion } from "@/domain/mapRegion";
import type { PositionPickerMapProps } from "@/services/adapters/PositionPickerMapProps";

export function NativePositionPickerMap({ position, onChange }: PositionPickerMapProps): ReactElement {
  function movePin({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void {
    onChange({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      accessibilityLabel="Map of your venue’s position"
      initialRegion={calculateMapRegion([position])}
      customMapStyle={DARK_MAP_STYLE}
      userInterfaceStyle="dark"
      toolbarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onPress={movePin}
      // Google Maps reports a tap on a labelled place, such as the venue itself, as this event instead of `onPress`.
      onPoiClick={movePin}
      style={StyleSheet.absoluteFill}
    >
      <Marker
        accessibilityLabel="Your venue"
        coordinate={{ latitude: position.lat, longitude: position.lng }}
        pinColor={colors.primary}
        draggable
        onDragEnd={movePin}
      />
    </MapView>
  );
}
