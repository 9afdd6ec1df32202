import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LoadingRegion } from "@/components/LoadingRegion";
import { Skeleton } from "@/components/Skeleton";
import { spacing } from "@/constants/layout";

export function RevealSkeleton(): ReactElement {
  return (
    <View style={styles.container}>
      <LoadingRegion>
        <Skeleton height={280} radius="sheet" />
        <Skeleton height={spacing.xxl} />
      </LoadingRegion>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", paddingHorizontal: spacing.xxxl },
});
