import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { PageDots } from "@/components/PageDots";
import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";
import type { ProfileSummary } from "@/domain/models/profile";

import { ProfilePhoto } from "./ProfilePhoto";

const SCROLL_EVENT_INTERVAL_MS = 50;

interface PhotoPagerProps {
  summary: ProfileSummary;
  showsOriginal: boolean;
  width: number;
  height: number;
}

export function PhotoPager({ summary, showsOriginal, width, height }: PhotoPagerProps): ReactElement {
  const { userId, photos } = summary;
  const [pageIndex, setPageIndex] = useState(0);

  return (
    <>
      <ScrollView
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {photos.map((photo, index) => (
          <View
            key={photo.id}
            accessible
            role="img"
            aria-label={`${showsOriginal ? "Photo" : "Softened photo"} ${index + 1} of ${photos.length}`}
            style={{ width, height }}
          >
            <ProfilePhoto userId={userId} photo={photo} showsOriginal={showsOriginal} />
          </View>
        ))}
      </ScrollView>
      {photos.length > 1 && <PageDots pageCount={photos.length} pageIndex={pageIndex} style={styles.pageIndicator} />}
    </>
  );
}

const styles = StyleSheet.create({
  pageIndicator: {
    position: "absolute",
    top: spacing.md,
    right: spacing.md,
    height: spacing.xxl,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
    pointerEvents: "none",
  },
});
