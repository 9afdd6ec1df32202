import { type ReactElement, useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import type { PositionPickerMapProps } from "@/services/adapters/PositionPickerMapProps";

import { FakeMapBackground } from "./FakeMapBackground";

const DEGREES_PER_POINT = 0.00003;
const PIN_SIZE = 44;

/** A drawn map, centred on the first position, on which a tap moves the pin. */
export function FakePositionPickerMap({ position, onChange }: PositionPickerMapProps): ReactElement {
  const [center] = useState(position);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const pinOffset = {
    marginLeft: (position.lng - center.lng) / DEGREES_PER_POINT - PIN_SIZE / 2,
    marginTop: (center.lat - position.lat) / DEGREES_PER_POINT - PIN_SIZE,
  };

  function movePin({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    onChange({
      lat: center.lat - (locationY - size.height / 2) * DEGREES_PER_POINT,
      lng: center.lng + (locationX - size.width / 2) * DEGREES_PER_POINT,
    });
  }

  return (
    <View
      role="button"
      aria-label="Map of your venue’s position"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={movePin}
      style={StyleSheet.absoluteFill}
    >
      <FakeMapBackground />
      <View style={[styles.pin, pinOffset]}>
        <Icon name="location" color="primary" size={PIN_SIZE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { position: "absolute", top: "50%", left: "50%" },
});
