import type { ReactElement } from "react";

import { LoadingRegion } from "@/components/LoadingRegion";
import { Skeleton } from "@/components/Skeleton";
import { spacing } from "@/constants/layout";

const PHOTO_HEIGHT = 400;

export function ProfileSkeleton(): ReactElement {
  return (
    <LoadingRegion>
      <Skeleton height={PHOTO_HEIGHT} radius="sheet" />
      <Skeleton width="30%" height={spacing.lg} />
      <Skeleton width="85%" height={spacing.xxl} radius="full" />
    </LoadingRegion>
  );
}
