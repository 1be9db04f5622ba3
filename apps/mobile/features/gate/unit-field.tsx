import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { SearchSheet } from "@/components/search-sheet";
import { EmptyState } from "@/components/ui/empty-state";
import { PickerField } from "@/components/ui/field";
import { useUnitsQuery } from "@/features/units/queries";
import { UnitRow } from "@/features/units/unit-row";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useSearchText } from "@/hooks/use-search-text";

export interface SelectedUnit {
  id: string;
  label: string;
}

interface UnitFieldProps {
  value: SelectedUnit | null;
  onChange: (unit: SelectedUnit) => void;
  error?: string;
}

function UnitSheet({
  onSelect,
  onClose,
}: {
  onSelect: UnitFieldProps["onChange"];
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const search = useSearchText();
  const unitsQuery = useUnitsQuery(search.term);
  return (
    <SearchSheet
      title={t("units.choose")}
      searchLabel={t("units.search")}
      search={search}
      onClose={onClose}
    >
      <PagedList
        query={unitsQuery}
        renderItem={(unit) => (
          <UnitRow unit={unit} onPress={() => onSelect({ id: unit.id, label: unit.label })} />
        )}
        emptyState={
          <EmptyState
            illustration="search"
            title={t("units.noMatchTitle")}
            description={t("common.noMatchesDescription")}
          />
        }
      />
    </SearchSheet>
  );
}

/** The guard's unit picker. */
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
