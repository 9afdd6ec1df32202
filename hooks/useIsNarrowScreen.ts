import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/** Returns true on the smallest phones, and on others whose display is zoomed. */
export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
