import type { ReactElement } from "react";
import { Svg } from "react-native-svg";

import { TableForTwo } from "./TableForTwo";
import { useIllustrationWidth } from "./useIllustrationWidth";

interface EmptyTableIllustrationProps {
  size?: number;
}

export function EmptyTableIllustration({ size }: EmptyTableIllustrationProps): ReactElement {
  const defaultWidth = useIllustrationWidth();
  const width = size ?? defaultWidth;

  return (
    <Svg viewBox="20 180 350 330" width={width} height={(width * 330) / 350} aria-hidden>
      <TableForTwo />
    </Svg>
  );
}
