import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { SearchToolbar } from "@/components/search-toolbar";
import { EmptyState, NoMatchesState } from "@/components/ui/empty-state";
import { RosterImportRow } from "@/features/roster/roster-import-row";
import { useSearchText } from "@/hooks/use-search-text";

import { useUnitsQuery } from "./queries";
import { UnitRow } from "./unit-row";

function openUnitForm(): void {
  router.push("/units/new");
}

export function UnitList() {
  const { t } = useTranslation();
  const search = useSearchText();
  const unitsQuery = useUnitsQuery(search.term);
  return (
    <>
      <SearchToolbar
        searchLabel={t("units.search")}
        search={search}
        addLabel={t("units.add")}
        onAdd={openUnitForm}
      />
      <PagedList
        query={unitsQuery}
        header={search.term === "" && <RosterImportRow />}
        renderItem={(unit) => (
          <UnitRow unit={unit} onPress={() => router.push(`/units/${unit.id}`)} />
        )}
        emptyState={
          search.term ? (
            <NoMatchesState onClear={() => search.setText("")} />
          ) : (
            <EmptyState
              illustration="estate"
              title={t("units.emptyTitle")}
              description={t("units.emptyDescription")}
              actionLabel={t("units.add")}
              onAction={openUnitForm}
            />
          )
        }
      />
    </>
  );
}
