import type { PropsWithChildren, ReactElement } from "react";
import { Svg } from "react-native-svg";

import { Glow } from "./Glow";

const SIZE = 128;

/** A 120 × 120 canvas with a glow, small enough to share a screen with the keyboard. */
export function CompactIllustration({ children }: PropsWithChildren): ReactElement {
  return (
    <Svg viewBox="0 0 120 120" width={SIZE} height={SIZE} aria-hidden>
      <Glow cx={60} cy={60} r={60} />
      {children}
    </Svg>
  );
}
