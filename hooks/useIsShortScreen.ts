import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 700;

/** Returns true on phones where decoration would push the main content out of the viewport. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
