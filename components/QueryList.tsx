import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { spacing } from "@/constants/layout";
import type { QueryState } from "@/hooks/useCachedSource";

import { PullToRefresh } from "./PullToRefresh";
import { QueryView } from "./QueryView";

interface QueryListProps<Item> {
  query: QueryState<Item[]> & { loadNextPage?: () => void };
  renderItem: (item: Item, index: number) => ReactElement;
  getItemKey: (item: Item) => string;
  emptyState: ReactNode;
  /** Scrolls with the items, and shows in every state. It remounts when the first item arrives, so keep state outside. */
  header?: ReactNode;
  skeleton?: ReactNode;
}

/** A virtualized list with every state, paging and pull to refresh. Use it in `<Screen isScrollable={false}>`. */
export function QueryList<Item>({
  query,
  renderItem,
  getItemKey,
  emptyState,
  header,
  skeleton,
}: QueryListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  const refreshControl = <PullToRefresh onRefresh={query.retryQuery} />;
  const headerView = header ? <View style={styles.header}>{header}</View> : null;

  if (query.status !== "ready" || query.data.length === 0) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, styles.fullHeight]}
      >
        {headerView}
        <QueryView query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryView>
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={query.data}
      renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
      keyExtractor={getItemKey}
      ListHeaderComponent={headerView}
      onEndReached={query.loadNextPage}
      refreshControl={refreshControl}
      // FlashList would otherwise keep an item that arrives at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm, paddingBottom: spacing.xxl },
  fullHeight: { flexGrow: 1 },
  header: { gap: spacing.lg, paddingBottom: spacing.lg },
  item: { paddingBottom: spacing.md },
});
