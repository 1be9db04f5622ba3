import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { SearchSheet } from "@/components/search-sheet";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { useRecordId } from "@/hooks/use-record-id";
import { useSearchText } from "@/hooks/use-search-text";
import { flattenPages } from "@/lib/api/paging";
import type { UnitResponse } from "@/lib/api/types";

import { useCreateUnitMutation, useUnitsQuery } from "./queries";
import { UnitRow } from "./unit-row";

interface UnitPickerSheetProps {
  onSelect: (unit: UnitResponse) => void;
  onClose: () => void;
}

/** Lets a manager pick a unit, or create the one that they searched for. */
export function UnitPickerSheet({ onSelect, onClose }: UnitPickerSheetProps) {
  const { t } = useTranslation();
  const search = useSearchText();
  const unitsQuery = useUnitsQuery(search.term);
  const unitId = useRecordId();
  const createMutation = useCreateUnitMutation({ onSuccess: selectUnit });
  const label = search.term;
  const isNewLabel =
    label !== "" &&
    flattenPages(unitsQuery.data).every((unit) => unit.label.toLowerCase() !== label.toLowerCase());

  function selectUnit(unit: UnitResponse): void {
    onSelect(unit);
    onClose();
  }

  return (
    <SearchSheet
      title={t("units.choose")}
      searchLabel={t("units.searchOrCreate")}
      search={search}
      onClose={onClose}
    >
      <PagedList
        query={unitsQuery}
        header={
          isNewLabel && (
            <Button
              label={t("units.createNamed", { label })}
              icon="add"
              variant="secondary"
              isBusy={createMutation.isPending}
              onPress={() => createMutation.mutate({ id: unitId, label })}
            />
          )
        }
        renderItem={(unit) => <UnitRow unit={unit} onPress={() => selectUnit(unit)} />}
        emptyState={
          <EmptyState
            illustration="estate"
            title={t("units.noMatchTitle")}
            description={t("units.noMatchDescription")}
          />
        }
      />
    </SearchSheet>
  );
}
