import { sizes } from "@/constants/layout";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";

// Leaves room for the text and the button of an empty state on a small phone.
const NARROW_WIDTH = 144;

export function useIllustrationWidth(): number {
  return useIsNarrowScreen() ? NARROW_WIDTH : sizes.illustration;
}
