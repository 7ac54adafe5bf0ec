import { YStack } from "@amical/ui";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getLoadedItems, type PagedQuery } from "./query";
import { QueryView } from "./QueryView";
import { ShowMoreButton } from "./ShowMoreButton";
import { usePullToRefresh } from "./usePullToRefresh";

type PagedListProps<Item> = {
  query: PagedQuery<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactNode;
  skeleton?: ReactNode;
  header?: ReactElement;
  bottomPadding?: number;
};

/** A virtualized list that loads pages on scroll, refreshes on pull and shows every query state. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  emptyState,
  skeleton,
  header,
  bottomPadding = 16,
}: PagedListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(query.refetch);
  return (
    <FlashList
      data={getLoadedItems(query)}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryView>
      }
      ListFooterComponent={<ShowMoreButton query={query} />}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      onEndReachedThreshold={1}
      // A new first row must appear, and not be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: 16,
        paddingTop: 8,
        paddingBottom: bottomPadding + insets.bottom,
      }}
    />
  );
}

function ItemSeparator(): ReactNode {
  return <YStack height={12} />;
}
