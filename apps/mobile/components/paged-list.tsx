import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useRefreshControl } from "@/hooks/use-refresh-control";
import { useScreenRefetch } from "@/hooks/use-screen-refetch";
import { flattenPages, type ListSource } from "@/lib/api/paging";

import { NextPageStatus } from "./next-page-status";
import { isQueryRejected, QueryFallback } from "./query-body";
import { Divider } from "./ui/card";
import { GroupTitle } from "./ui/section-title";
import { CardsSkeleton, RowsSkeleton } from "./ui/skeleton";

interface PagedListProps<Item> {
  query: ListSource<Item>;
  /** Cells are recycled, so an element with its own state needs `key={item.id}`. */
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactNode;
  /** `rows` share one card per section. `cards` draw their own. */
  layout?: "rows" | "cards";
  /** Consecutive items with the same title form a section. */
  getSectionTitle?: (item: Item) => string;
  /** Scrolls with the list, and stays mounted in every state. */
  header?: ReactNode;
}

export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  layout = "rows",
  getSectionTitle,
  header,
}: PagedListProps<Item>) {
  const refreshControl = useRefreshControl(useScreenRefetch(query));
  const hasData = query.data !== undefined && !isQueryRejected(query);
  const items = hasData ? flattenPages(query.data) : [];
  const skeleton = layout === "rows" ? <RowsSkeleton /> : <CardsSkeleton />;

  /** Returns undefined beyond either end of the list. */
  function getTitleAt(index: number): string | undefined {
    const item = items[index];
    return item && (getSectionTitle?.(item) ?? "");
  }

  function renderCell({ item, index }: { item: Item; index: number }): ReactElement {
    const title = getTitleAt(index);
    const isFirst = title !== getTitleAt(index - 1);
    const isLast = title !== getTitleAt(index + 1);
    return (
      <View className={`gap-3 px-5 ${isLast || layout === "cards" ? "pb-3" : ""}`}>
        {isFirst && title ? <GroupTitle title={title} /> : null}
        {layout === "cards" ? (
          renderItem(item)
        ) : (
          <View
            className={`bg-surface ${isFirst ? "rounded-t-card" : ""} ${isLast ? "rounded-b-card" : ""}`}
          >
            {!isFirst && <Divider />}
            {renderItem(item)}
          </View>
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderCell}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default a new first row is inserted above the viewport, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => {
        if (hasData && query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
      }}
      ListHeaderComponent={header ? <View className="gap-3 px-5 pb-3">{header}</View> : null}
      ListEmptyComponent={
        <View className="grow gap-3 px-5 pb-5">
          {hasData ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={hasData ? <NextPageStatus query={query} /> : null}
      contentContainerStyle={{ flexGrow: 1 }}
    />
  );
}
