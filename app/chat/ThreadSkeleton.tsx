import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LoadingRegion } from "@/components/LoadingRegion";
import { Skeleton } from "@/components/Skeleton";
import { sizes, spacing } from "@/constants/layout";

export function ThreadSkeleton(): ReactElement {
  return (
    <View style={styles.container}>
      <LoadingRegion>
        <Skeleton width="70%" height={sizes.touchTarget} radius="card" />
        <View style={styles.outgoing}>
          <Skeleton width="50%" height={sizes.touchTarget} radius="card" />
        </View>
        <Skeleton width="58%" height={sizes.touchTarget} radius="card" />
      </LoadingRegion>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "flex-end", paddingVertical: spacing.md },
  outgoing: { alignItems: "flex-end" },
});
