import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LoadingRegion } from "@/components/LoadingRegion";
import { Skeleton } from "@/components/Skeleton";
import { spacing } from "@/constants/layout";

export function CompanionChatSkeleton(): ReactElement {
  return (
    <View style={styles.container}>
      <LoadingRegion>
        <Skeleton width="78%" height={68} radius="card" />
        <View style={styles.outgoing}>
          <Skeleton width="56%" height={46} radius="card" />
        </View>
        <Skeleton width="84%" height={92} radius="card" />
      </LoadingRegion>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", padding: spacing.screen },
  outgoing: { alignItems: "flex-end" },
});
