import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { LoadingRegion } from "@/components/LoadingRegion";
import { Skeleton } from "@/components/Skeleton";
import { radii, sizes, spacing } from "@/constants/layout";

import { useMatchPhotoHeight } from "./useMatchPhotoHeight";

export function MatchCardSkeleton(): ReactElement {
  const photoHeight = useMatchPhotoHeight();

  return (
    <LoadingRegion>
      <Card style={styles.card}>
        <Skeleton height={photoHeight - spacing.xl} radius="field" />
        <Skeleton height={88} radius="card" />
        <Skeleton height={28} width="75%" radius="full" />
        <Skeleton height={sizes.button} radius="full" />
      </Card>
    </LoadingRegion>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.sheet },
});
