import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { SearchSheet } from "@/components/search-sheet";
import { IconBadge } from "@/components/ui/avatar";
import { EmptyState } from "@/components/ui/empty-state";
import { PickerField } from "@/components/ui/field";
import { ListRow } from "@/components/ui/list-row";
import { useGateCache } from "@/features/gate-offline/local-queries";
import { filterBySearch } from "@/features/gate-offline/local-search";
import { useGateSyncQuery } from "@/features/gate-offline/queries";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useSearchText } from "@/hooks/use-search-text";
import { buildLocalList } from "@/lib/api/paging";
import type { CachedUnit } from "@/lib/api/types";

interface UnitSheetProps {
  onSelect: (unit: CachedUnit) => void;
  onClose: () => void;
}

function UnitSheet({ onSelect, onClose }: UnitSheetProps) {
  const { t } = useTranslation();
  const search = useSearchText();
  const syncQuery = useGateSyncQuery();
  const units = useGateCache()?.units;
  const hasUnits = Boolean(units?.length);
  const matchingUnits = units && filterBySearch(units, search.text, (unit) => [unit.label]);
  return (
    <SearchSheet
      title={t("units.choose")}
      searchLabel={t("units.search")}
      search={search}
      onClose={onClose}
    >
      <PagedList
        query={buildLocalList(matchingUnits, syncQuery)}
        renderItem={(unit) => (
          <ListRow
            leading={<IconBadge icon="home" />}
            title={unit.label}
            onPress={() => onSelect(unit)}
          />
        )}
        emptyState={
          <EmptyState
            illustration={hasUnits ? "search" : "estate"}
            title={t(hasUnits ? "units.noMatchTitle" : "units.emptyTitle")}
            description={t(hasUnits ? "common.noMatchesDescription" : "gate.noUnitsDescription")}
          />
        }
      />
    </SearchSheet>
  );
}

interface UnitFieldProps {
  value: CachedUnit | null;
  onChange: (unit: CachedUnit) => void;
  error?: string;
}

/** The guard's unit picker. It lists the cached units, so it works offline. */
export function UnitField({ value, onChange, error }: UnitFieldProps) {
  const { t } = useTranslation();
  const picker = useDisclosure();
  return (
    <>
      <PickerField
        label={t("fields.unit")}
        icon="home"
        valueText={value?.label ?? t("units.choose")}
        error={error}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <UnitSheet
          onClose={picker.close}
          onSelect={(unit) => {
            picker.close();
            onChange(unit);
          }}
        />
      )}
    </>
  );
}
