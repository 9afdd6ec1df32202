import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import { LoadingRegion } from "@/components/LoadingRegion";
import { Skeleton } from "@/components/Skeleton";
import { spacing } from "@/constants/layout";
import { OPENER_COUNT } from "@/domain/models/companion";

export function OpenersSkeleton(): ReactElement {
  return (
    <LoadingRegion>
      {Array.from({ length: OPENER_COUNT }, (_, index) => (
        <Card key={index}>
          <Skeleton width="24%" height={spacing.md} />
          <Skeleton height={spacing.screen} />
          <Skeleton width="68%" height={spacing.screen} />
        </Card>
      ))}
    </LoadingRegion>
  );
}
