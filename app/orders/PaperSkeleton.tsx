import type { ReactElement } from "react";

import { LoadingRegion } from "@/components/LoadingRegion";
import { Skeleton } from "@/components/Skeleton";

const PAPER_HEIGHT = 420;

export function PaperSkeleton(): ReactElement {
  return (
    <LoadingRegion>
      <Skeleton height={PAPER_HEIGHT} radius="card" />
    </LoadingRegion>
  );
}
