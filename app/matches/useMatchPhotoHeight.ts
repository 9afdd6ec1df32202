import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

// The header, the rest of the card, the countdown and the tab bar.
const RESERVED_HEIGHT = 450;
const MIN_HEIGHT = 232;
const MAX_HEIGHT = 420;

/** Sizes the photo so that the card's buttons show without scrolling wherever the phone is tall enough. */
export function useMatchPhotoHeight(): number {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, height - insets.top - insets.bottom - RESERVED_HEIGHT));
}
