import { TextButton, useColors, YStack } from "@amical/ui";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getLoadedItems, type PagedQuery } from "./query";
import { QueryView } from "./QueryView";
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
      ListFooterComponent={query.hasNextPage ? <NextPageFooter query={query} /> : null}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      onEndReachedThreshold={1}
      // A new first row must appear, and not be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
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

export function NextPageFooter({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <YStack minHeight={60} justifyContent="center">
      {query.isFetchingNextPage ? (
        <ActivityIndicator aria-label={t("common.loading")} color={colors.primary} />
      ) : (
        <TextButton label={t("common.showMore")} onPress={query.fetchNextPage} />
      )}
    </YStack>
  );
}
