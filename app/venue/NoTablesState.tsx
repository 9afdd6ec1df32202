import type { PropsWithChildren, ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { EmptyTableIllustration } from "@/components/illustrations/EmptyTableIllustration";

export function NoTablesState({ children }: PropsWithChildren): ReactElement {
  return (
    <EmptyState
      illustration={<EmptyTableIllustration />}
      title="Start with your tables"
      message="Name each table for two that you’d give to a first date. Guests see the name on their booking."
    >
      {children}
    </EmptyState>
  );
}
