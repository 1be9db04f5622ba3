import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PagedList } from "@/components/paged-list";
import { EmptyState, NoMatchesState } from "@/components/ui/empty-state";
import { SearchField } from "@/components/ui/search-field";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useSearchText } from "@/hooks/use-search-text";
import { MAX_PLATE_LENGTH } from "@/lib/validation";

import { type DateRange, DateRangeFilter } from "./date-range-filter";
import { EntryRow } from "./entry-row";
import { useEntriesQuery } from "./queries";

export function EntryLog() {
  const { t } = useTranslation();
  const isResident = useCurrentUser().role === "resident";
  const estateTime = useEstateTime();
  const isLargeText = useIsLargeText();
  const plateSearch = useSearchText();
  const [dateRange, setDateRange] = useState<DateRange | null>(null);
  const entriesQuery = useEntriesQuery({ plate: plateSearch.term, ...dateRange });

  function clearFilters(): void {
    plateSearch.setText("");
    setDateRange(null);
  }

  return (
    <>
      <View className={`gap-2 px-5 pb-3 ${isLargeText ? "" : "flex-row items-center"}`}>
        <View className={isLargeText ? "" : "flex-1"}>
          <SearchField
            label={t("fields.plate")}
            search={plateSearch}
            maxLength={MAX_PLATE_LENGTH}
          />
        </View>
        <View className={isLargeText ? "" : "max-w-[50%]"}>
          <DateRangeFilter range={dateRange} onChange={setDateRange} />
        </View>
      </View>
      <PagedList
        query={entriesQuery}
        renderItem={(entry) => <EntryRow entry={entry} />}
        getSectionTitle={(entry) => estateTime.formatDay(entry.inAt)}
        emptyState={
          plateSearch.term || dateRange ? (
            <NoMatchesState onClear={clearFilters} />
          ) : (
            <EmptyState
              illustration="clipboard"
              title={t("entries.emptyTitle")}
              description={t("entries.emptyDescription")}
              actionLabel={t("invites.formTitle")}
              onAction={isResident ? () => router.push("/invites/new") : undefined}
            />
          )
        }
      />
    </>
  );
}
