import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import { LoadingRegion } from "@/components/LoadingRegion";
import { Row } from "@/components/Row";
import { Skeleton } from "@/components/Skeleton";
import { sizes, spacing } from "@/constants/layout";

import { SLOT_TILE_WIDTH } from "./SlotTile";

const TABLE_COUNT = 2;
const SLOT_COUNT = 3;

export function SlotsSkeleton(): ReactElement {
  return (
    <LoadingRegion>
      <Skeleton width="55%" height={spacing.lg} />
      {Array.from({ length: TABLE_COUNT }, (_, tableIndex) => (
        <Card key={tableIndex}>
          <Skeleton width="35%" height={spacing.xl} />
          <Row>
            {Array.from({ length: SLOT_COUNT }, (_, slotIndex) => (
              <Skeleton key={slotIndex} width={SLOT_TILE_WIDTH} height={sizes.button} radius="tile" />
            ))}
          </Row>
        </Card>
      ))}
    </LoadingRegion>
  );
}
