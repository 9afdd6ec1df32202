import type { Coordinates } from "@/domain/geo";

/** A map that fills its parent and shows one pin, which a tap moves. It opens centred on the first `position`. */
export interface PositionPickerMapProps {
  position: Coordinates;
  onChange: (position: Coordinates) => void;
}
