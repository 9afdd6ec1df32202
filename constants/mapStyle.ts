import type { MapStyleElement } from "react-native-maps";

import { colors, illustrationColors } from "./colors";

export const mapColors = {
  land: "#2A1026",
  street: "#45203C",
  mainRoad: "#5A2A4A",
  park: "#22382F",
  water: illustrationColors.blueDark,
} as const;

/** For Google Maps on Android. Apple Maps ignores it and follows `userInterfaceStyle`. */
export const DARK_MAP_STYLE: MapStyleElement[] = [
  { elementType: "geometry", stylers: [{ color: mapColors.land }] },
  { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
  { elementType: "labels.text.fill", stylers: [{ color: colors.textMuted }] },
  { elementType: "labels.text.stroke", stylers: [{ color: colors.background }] },
  { featureType: "poi", elementType: "labels", stylers: [{ visibility: "off" }] },
  { featureType: "poi.park", elementType: "geometry", stylers: [{ color: mapColors.park }] },
  { featureType: "road", elementType: "geometry", stylers: [{ color: mapColors.street }] },
  { featureType: "road.highway", elementType: "geometry", stylers: [{ color: mapColors.mainRoad }] },
  { featureType: "water", elementType: "geometry", stylers: [{ color: mapColors.water }] },
];
