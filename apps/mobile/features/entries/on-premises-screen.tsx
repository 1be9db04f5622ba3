import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { Screen } from "@/components/screen";
import { Button } from "@/components/ui/button";
import { EmptyState, NoMatchesState } from "@/components/ui/empty-state";
import { Illustration } from "@/components/ui/illustration";
import { ListRow } from "@/components/ui/list-row";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";
import { TabHeader } from "@/features/shell/tab-header";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useSearchText } from "@/hooks/use-search-text";
import type { EntryResponse } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

import { useOnPremisesQuery, useRecordExitMutation } from "./queries";

function OnPremisesRow({ entry }: { entry: EntryResponse }) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const exitMutation = useRecordExitMutation();
  return (
    <ListRow
      leading={<Illustration name={entry.visitorKind} />}
      title={entry.visitorName}
      subtitle={joinDetails(
        entry.unitLabel,
        t("entries.inAt", { time: estateTime.formatRecentTime(entry.inAt) }),
      )}
      trailing={
        <Button
          label={t("entries.exit")}
          accessibilityLabel={t("entries.exitVisitor", { name: entry.visitorName })}
          variant="secondary"
          size="small"
          isBusy={exitMutation.isPending}
          onPress={() => exitMutation.mutate(entry.id)}
        />
      }
    >
      {entry.plate !== null && <Text variant="secondary">{entry.plate}</Text>}
    </ListRow>
  );
}

export function OnPremisesScreen() {
  const { t } = useTranslation();
  const search = useSearchText();
  const entriesQuery = useOnPremisesQuery(search.term);
  return (
    <Screen
      header={<TabHeader title={t("tabs.onPremises")} />}
      toolbar={<SearchField label={t("entries.searchOnPremises")} search={search} />}
    >
      <PagedList
        query={entriesQuery}
        renderItem={(entry) => <OnPremisesRow key={entry.id} entry={entry} />}
        emptyState={
          search.term ? (
            <NoMatchesState onClear={() => search.setText("")} />
          ) : (
            <EmptyState
              illustration="estate"
              title={t("entries.nobodyInsideTitle")}
              description={t("entries.nobodyInsideDescription")}
              actionLabel={t("entries.checkPass")}
              onAction={() => router.navigate("/gate")}
            />
          )
        }
      />
    </Screen>
  );
}
