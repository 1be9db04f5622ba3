import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PagedList } from "@/components/paged-list";
import { Screen } from "@/components/screen";
import { Button } from "@/components/ui/button";
import { EmptyState, NoMatchesState } from "@/components/ui/empty-state";
import { Illustration } from "@/components/ui/illustration";
import { ListRow } from "@/components/ui/list-row";
import { SearchField } from "@/components/ui/search-field";
import { StatusPill } from "@/components/ui/status-pill";
import { Text } from "@/components/ui/text";
import { GateStatusLine } from "@/features/gate-offline/gate-status-line";
import { useIsGateOnline } from "@/features/gate-offline/queries";
import { TabHeader } from "@/features/shell/tab-header";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useNow } from "@/hooks/use-now";
import { useSearchText } from "@/hooks/use-search-text";
import type { EntrySummary } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

import { getPresence, type Presence } from "./presence";
import { useOnPremisesList, useRecordExitMutation } from "./queries";

function OnPremisesRow({ entry, presence }: { entry: EntrySummary; presence: Presence }) {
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
          onPress={() => exitMutation.mutate(entry)}
        />
      }
    >
      {entry.plate !== null && <Text variant="secondary">{entry.plate}</Text>}
      {presence === "overstaying" && (
        <View className="flex-row pt-1">
          <StatusPill label={t("entries.overstaying")} tone="warning" />
        </View>
      )}
    </ListRow>
  );
}

export function OnPremisesScreen() {
  const { t } = useTranslation();
  const search = useSearchText();
  const now = useNow();
  const isOnline = useIsGateOnline();
  const entryList = useOnPremisesList(search.term);
  return (
    <Screen
      header={<TabHeader title={t("tabs.onPremises")} />}
      banner={isOnline ? null : <GateStatusLine />}
      toolbar={<SearchField label={t("entries.searchOnPremises")} search={search} />}
    >
      <PagedList
        query={entryList}
        renderItem={(entry) => (
          <OnPremisesRow key={entry.id} entry={entry} presence={getPresence(entry, now)} />
        )}
        getSectionTitle={(entry) =>
          getPresence(entry, now) === "exitNotRecorded" ? t("entries.exitNotRecorded") : ""
        }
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
