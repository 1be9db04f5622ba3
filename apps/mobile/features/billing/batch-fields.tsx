import { useController, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateTimeField } from "@/components/date-time-field";
import { ChipGroup } from "@/components/ui/chip-group";
import { ChoiceCards } from "@/components/ui/choice-cards";
import { Field } from "@/components/ui/field";
import { UnitPickerField } from "@/features/units/unit-picker-field";
import { useEstateTime } from "@/hooks/use-estate-time";

import { type BatchDraft, type BatchFormValues, KINDS, RECURRENCES, SCOPES } from "./batch-form";

interface BatchFieldProps {
  form: UseFormReturn<BatchFormValues, unknown, BatchDraft>;
}

export function KindField({ form: { control } }: BatchFieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: "kind" });
  return (
    <Field label={t("billing.kind")}>
      <ChipGroup
        label={t("billing.kind")}
        options={KINDS.map((value) => ({ value, label: t(`charges.kinds.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function ScopeFields({ form: { control } }: BatchFieldProps) {
  const { t } = useTranslation();
  const scope = useController({ control, name: "scope" });
  const unitId = useController({ control, name: "unitId" });
  const unitLabel = useController({ control, name: "unitLabel" });
  const options = SCOPES.map((value) => ({
    value,
    label: t(`billing.scopes.${value}`),
    description: t(`billing.scopeDescriptions.${value}`),
  }));
  return (
    <>
      <Field label={t("billing.scope")}>
        <ChoiceCards
          label={t("billing.scope")}
          options={options}
          value={scope.field.value}
          onChange={scope.field.onChange}
        />
      </Field>
      {scope.field.value === "unit" && (
        <UnitPickerField
          label={t("fields.unit")}
          unitLabel={unitLabel.field.value}
          error={unitId.fieldState.error?.message}
          onSelect={(unit) => {
            unitId.field.onChange(unit.id);
            unitLabel.field.onChange(unit.label);
          }}
        />
      )}
    </>
  );
}

export function DueDateFields({ form: { control } }: BatchFieldProps) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const dueDate = useController({ control, name: "dueDate" });
  const recurrence = useController({ control, name: "recurrence", rules: { deps: "dueDate" } });
  return (
    <>
      <DateTimeField
        mode="date"
        label={t("billing.dueDate")}
        value={estateTime.toZonedDate(dueDate.field.value)}
        error={dueDate.fieldState.error?.message}
        onChange={(date) => dueDate.field.onChange(estateTime.toIsoDate(date))}
      />
      <Field
        label={t("billing.recurrence")}
        hint={recurrence.field.value === "once" ? undefined : t("billing.recurrenceHint")}
      >
        <ChipGroup
          label={t("billing.recurrence")}
          options={RECURRENCES.map((value) => ({
            value,
            label: t(`billing.recurrences.${value}`),
          }))}
          value={recurrence.field.value}
          onChange={recurrence.field.onChange}
        />
      </Field>
    </>
  );
}
