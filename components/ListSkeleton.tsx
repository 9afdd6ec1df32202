import type { ReactElement } from "react";

import { sizes, spacing } from "@/constants/layout";

import { Card } from "./Card";
import { Column } from "./Column";
import { LoadingRegion } from "./LoadingRegion";
import { Row } from "./Row";
import { Skeleton } from "./Skeleton";

const THUMBNAIL_SIZE = 80;

interface ListSkeletonProps {
  rowCount?: number;
  /** What precedes the text in the loaded rows. */
  leading?: "avatar" | "thumbnail" | "none";
}

export function ListSkeleton({ rowCount = 4, leading = "avatar" }: ListSkeletonProps): ReactElement {
  return (
    <LoadingRegion>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            {leading === "avatar" && <Skeleton width={sizes.avatar} height={sizes.avatar} radius="full" />}
            {leading === "thumbnail" && <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} radius="tile" />}
            <Column gap="sm" isFlexible>
              <Skeleton width="55%" height={spacing.lg} />
              <Skeleton width="80%" height={spacing.md} />
            </Column>
          </Row>
        </Card>
      ))}
    </LoadingRegion>
  );
}
