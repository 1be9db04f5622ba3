import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ListSource } from "@/lib/api/paging";

import { Button } from "./ui/button";
import { RowsSkeleton } from "./ui/skeleton";

/** The end of a list: a skeleton while a page loads, or a button if the automatic load failed. */
export function NextPageStatus({ query }: { query: ListSource<unknown> }) {
  const { t } = useTranslation();
  return (
    <View className="px-5 pb-3">
      {query.isFetchingNextPage && <RowsSkeleton rowCount={2} />}
      {query.hasNextPage && query.fetchStatus === "idle" && (
        <Button label={t("common.loadMore")} variant="link" onPress={query.fetchNextPage} />
      )}
    </View>
  );
}
