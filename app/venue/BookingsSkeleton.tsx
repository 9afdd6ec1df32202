import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Column } from "@/components/Column";
import { ListGroup } from "@/components/ListGroup";
import { LoadingRegion } from "@/components/LoadingRegion";
import { Row } from "@/components/Row";
import { Skeleton } from "@/components/Skeleton";
import { spacing } from "@/constants/layout";

const ROW_COUNT = 5;

export function BookingsSkeleton(): ReactElement {
  return (
    <LoadingRegion>
      <Skeleton width="40%" height={spacing.md} />
      <ListGroup>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <Skeleton width="18%" height={spacing.xl} />
            <Column gap="sm" isFlexible>
              <Skeleton width="80%" height={spacing.lg} />
              <Skeleton width="45%" height={spacing.md} />
            </Column>
            <Skeleton width="25%" height={spacing.xl} radius="full" />
          </Row>
        ))}
      </ListGroup>
    </LoadingRegion>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.lg },
});
