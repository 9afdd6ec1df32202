import type { ReactElement } from "react";
import { Svg } from "react-native-svg";

import { sizes } from "@/constants/layout";

import { TableForTwo } from "./TableForTwo";

interface EmptyTableIllustrationProps {
  size?: number;
}

export function EmptyTableIllustration({ size = sizes.illustration }: EmptyTableIllustrationProps): ReactElement {
  return (
    <Svg viewBox="20 180 350 330" width={size} height={(size * 330) / 350} aria-hidden>
      <TableForTwo />
    </Svg>
  );
}
