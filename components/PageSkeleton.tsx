import type { ReactElement } from "react";

import { spacing } from "@/constants/layout";

import { LoadingRegion } from "./LoadingRegion";
import { Skeleton } from "./Skeleton";

const BANNER_HEIGHT = 176;

/** The shape of a page that has a banner, a title and text. */
export function PageSkeleton(): ReactElement {
  return (
    <LoadingRegion>
      <Skeleton height={BANNER_HEIGHT} radius="card" />
      <Skeleton width="70%" height={spacing.xxl} />
      <Skeleton height={spacing.lg} />
      <Skeleton height={spacing.lg} />
      <Skeleton width="55%" height={spacing.lg} />
    </LoadingRegion>
  );
}
