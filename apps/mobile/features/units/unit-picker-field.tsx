import { useTranslation } from "react-i18next";

import { type FieldProps, PickerField } from "@/components/ui/field";
import { useDisclosure } from "@/hooks/use-disclosure";
import type { UnitResponse } from "@/lib/api/types";

import { UnitPickerSheet } from "./unit-picker-sheet";

interface UnitPickerFieldProps extends FieldProps {
  unitLabel: string;
  onSelect: (unit: UnitResponse) => void;
}

export function UnitPickerField({ unitLabel, onSelect, ...fieldProps }: UnitPickerFieldProps) {
  const { t } = useTranslation();
  const picker = useDisclosure();
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="home"
        valueText={unitLabel || t("units.choose")}
        onPress={picker.open}
      />
      {picker.isOpen && <UnitPickerSheet onSelect={onSelect} onClose={picker.close} />}
    </>
  );
}
