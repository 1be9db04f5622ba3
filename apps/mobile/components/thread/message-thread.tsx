import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useEstateTime } from "@/hooks/use-estate-time";
import { useRefreshControl } from "@/hooks/use-refresh-control";
import { useScreenRefetch } from "@/hooks/use-screen-refetch";
import { flattenPages, type PagedQuery } from "@/lib/api/paging";

import { isQueryRejected, QueryFallback } from "../query-body";
import { ScrollBody } from "../scroll-body";
import { MessageBubble } from "./message-bubble";
import type { ThreadMessage } from "./thread-message";
import { useContentBelow } from "./use-content-below";
import { Button } from "../ui/button";
import { RowsSkeleton } from "../ui/skeleton";
import { Text } from "../ui/text";

/** The thread follows new messages within this fraction of the viewport from its end. */
const AUTOSCROLL_THRESHOLD = 0.1;

interface ThreadItem {
  id: string;
  createdAt: string;
}

interface MessageThreadProps<Item> {
  /** A list whose first item is the newest. */
  query: PagedQuery<Item>;
  buildMessage: (item: Item) => ThreadMessage;
  emptyState: ReactNode;
  /** Scrolls above the messages. A thread opens at its header, or without one at its end. */
  header?: ReactNode;
}

/** A screen's body of messages, oldest first. Put a `MessageComposer` in the screen's footer. */
export function MessageThread<Item extends ThreadItem>(props: MessageThreadProps<Item>) {
  const { query, emptyState, header } = props;
  const onRefresh = useScreenRefetch(query);
  const data = isQueryRejected(query) ? undefined : query.data;
  const items = useMemo(() => flattenPages(data).reverse(), [data]);
  const placeholder = data ? (
    emptyState
  ) : (
    <QueryFallback query={query} skeleton={<RowsSkeleton rowCount={3} />} />
  );

  // With a header the list stays mounted, so that the first message does not reset its state.
  if (items.length === 0 && !header)
    return <ScrollBody onRefresh={onRefresh}>{placeholder}</ScrollBody>;
  return <MessageList {...props} items={items} emptyState={placeholder} onRefresh={onRefresh} />;
}

function MessageList<Item extends ThreadItem>({
  query,
  items,
  buildMessage,
  emptyState,
  header,
  onRefresh,
}: MessageThreadProps<Item> & { items: Item[]; onRefresh: () => Promise<unknown> }) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const listRef = useRef<FlashListRef<Item>>(null);
  const { hasContentBelow, isScrolled, onLayout, ...scrollHandlers } = useContentBelow();
  const newestItem = items.at(-1);
  const ownNewestId = newestItem && buildMessage(newestItem).kind === "own" ? newestItem.id : null;
  const isLoaded = query.data !== undefined;
  const wasLoaded = useRef(false);

  // A message that the user has just sent comes into view from any scroll position.
  useEffect(() => {
    if (wasLoaded.current && ownNewestId) listRef.current?.scrollToEnd({ animated: true });
    wasLoaded.current = isLoaded;
  }, [ownNewestId, isLoaded]);

  function renderCell({ item, index }: { item: Item; index: number }): ReactElement {
    const day = estateTime.formatDay(item.createdAt);
    const previousItem = items[index - 1];
    const startsDay = !previousItem || estateTime.formatDay(previousItem.createdAt) !== day;
    return (
      <View className="gap-3 px-5 pb-3">
        {startsDay && (
          <Text variant="overline" className="pt-1.5 text-center">
            {day}
          </Text>
        )}
        <MessageBubble message={buildMessage(item)} createdAt={item.createdAt} />
      </View>
    );
  }

  return (
    <View className="flex-1" onLayout={onLayout}>
      <FlashList
        {...scrollHandlers}
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={renderCell}
        refreshControl={useRefreshControl(onRefresh)}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: !header,
          // Before its first layout, a list at its header also counts as near its end.
          autoscrollToBottomThreshold: !header || isScrolled ? AUTOSCROLL_THRESHOLD : undefined,
        }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <View className="gap-3 px-5 pb-3">
            {header}
            {items.length === 0 && emptyState}
            {items.length > 0 && query.hasNextPage && (
              <Button
                label={t("thread.showEarlier")}
                variant="link"
                size="small"
                isBusy={query.isFetchingNextPage}
                onPress={query.fetchNextPage}
              />
            )}
          </View>
        }
      />
      {hasContentBelow && items.length > 0 && (
        <View className="border-t border-border">
          <Button
            label={t("thread.showLatest")}
            icon="arrow-downward"
            variant="link"
            size="small"
            onPress={() => listRef.current?.scrollToEnd({ animated: true })}
          />
        </View>
      )}
    </View>
  );
}

/** A short `emptyState` under a header, or a footer in place of the composer. */
export function ThreadNotice({ message }: { message: string }) {
  return (
    <Text variant="secondary" className="p-3 text-center">
      {message}
    </Text>
  );
}
