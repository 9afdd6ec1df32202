import type { PropsWithChildren, ReactElement } from "react";

import { Column } from "./Column";

/** Wraps skeletons, so that a screen reader announces them as one loading indicator. */
export function LoadingRegion({ children }: PropsWithChildren): ReactElement {
  return (
    <Column gap="md" accessible role="progressbar" aria-label="Loading">
      {children}
    </Column>
  );
}
