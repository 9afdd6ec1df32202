import type { Coordinates } from "./geo";

// Leaves room for the pins at the edges.
const PADDING_FACTOR = 1.9;
const MIN_SPAN_DEGREES = 0.01;

export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

function calculateRange(values: number[]): { center: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, span: Math.max((max - min) * PADDING_FACTOR, MIN_SPAN_DEGREES) };
}

/** Returns a region that frames `points`, which must not be empty. */
export function calculateMapRegion(points: Coordinates[]): MapRegion {
  const latRange = calculateRange(points.map(({ lat }) => lat));
  const lngRange = calculateRange(points.map(({ lng }) => lng));
  return {
    latitude: latRange.center,
    longitude: lngRange.center,
    latitudeDelta: latRange.span,
    longitudeDelta: lngRange.span,
  };
}
