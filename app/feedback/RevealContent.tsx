import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import { UnlitCandleIllustration } from "@/components/illustrations/UnlitCandleIllustration";
import { QueryView } from "@/components/QueryView";
import { spacing } from "@/constants/layout";
import { isDocumentUnavailable } from "@/hooks/isDocumentUnavailable";
import { useRequiredDocument } from "@/hooks/useRequiredDocument";

import { NoPhotoScene } from "./NoPhotoScene";
import { RevealScene } from "./RevealScene";
import { RevealSkeleton } from "./RevealSkeleton";

interface RevealContentProps {
  otherUserId: string;
}

export function RevealContent({ otherUserId }: RevealContentProps): ReactElement {
  const summaryQuery = useRequiredDocument("profileSummaries", otherUserId);

  if (isDocumentUnavailable(summaryQuery)) {
    return (
      <EmptyState
        illustration={<UnlitCandleIllustration />}
        title="No photo to show"
        message="This profile is no longer available."
      />
    );
  }

  return (
    <QueryView query={summaryQuery} skeleton={<RevealSkeleton />}>
      {(summary) => {
        const [photo] = summary.photos;
        return (
          <View style={styles.scene}>
            {photo ? (
              <RevealScene key={photo.id} summary={summary} photo={photo} />
            ) : (
              <NoPhotoScene firstName={summary.firstName} />
            )}
          </View>
        );
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.xxl },
});
