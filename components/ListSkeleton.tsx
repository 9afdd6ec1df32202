import type { ReactElement } from "react";

import { sizes, spacing } from "@/constants/layout";

import { Card } from "./Card";
import { Column } from "./Column";
import { LoadingRegion } from "./LoadingRegion";
import { Row } from "./Row";
import { Skeleton } from "./Skeleton";

interface ListSkeletonProps {
  rowCount?: number;
}

export function ListSkeleton({ rowCount = 4 }: ListSkeletonProps): ReactElement {
  return (
    <LoadingRegion>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={sizes.avatar} height={sizes.avatar} radius="full" />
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
