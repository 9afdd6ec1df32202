import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { Column } from "@/components/Column";
import { PageDots } from "@/components/PageDots";
import { spacing } from "@/constants/layout";
import type { Match } from "@/domain/models/match";

import { MatchCard } from "./MatchCard";

const CARD_GAP = spacing.sm;
const SCROLL_THROTTLE_MS = 50;

interface MatchCarouselProps {
  matches: Match[];
}

/** Today's matches side by side, with the edge of the next card in view. */
export function MatchCarousel({ matches }: MatchCarouselProps): ReactElement {
  const cardWidth = useWindowDimensions().width - 2 * spacing.screen;
  const pageWidth = cardWidth + CARD_GAP;
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const currentIndex = Math.min(scrolledIndex, matches.length - 1);
  const hasSeveralMatches = matches.length > 1;

  return (
    <Column gap="md">
      <ScrollView
        horizontal
        scrollEnabled={hasSeveralMatches}
        showsHorizontalScrollIndicator={false}
        snapToInterval={pageWidth}
        decelerationRate="fast"
        disableIntervalMomentum
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={({ nativeEvent }) => setScrolledIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))}
        style={styles.scrollView}
        contentContainerStyle={styles.cards}
      >
        {matches.map((match) => (
          <View key={match.id} style={{ width: cardWidth }}>
            <MatchCard match={match} />
          </View>
        ))}
      </ScrollView>
      {hasSeveralMatches && (
        <PageDots
          pageCount={matches.length}
          pageIndex={currentIndex}
          accessible
          role="img"
          aria-label={`Introduction ${currentIndex + 1} of ${matches.length}`}
          style={styles.dots}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.screen },
  cards: { gap: CARD_GAP, paddingHorizontal: spacing.screen },
  dots: { alignSelf: "center" },
});
