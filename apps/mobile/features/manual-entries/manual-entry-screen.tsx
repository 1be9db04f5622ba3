import { zodResolver } from "@hookform/resolvers/zod";
import { useLocalSearchParams } from "expo-router";
import { Controller, useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/form-screen";
import { Banner } from "@/components/ui/banner";
import { ChipGroup } from "@/components/ui/chip-group";
import { Field } from "@/components/ui/field";
import { NAME_FIELD, PLATE_FIELD } from "@/components/ui/field-presets";
import { FormTextField } from "@/components/ui/text-field";
import { VisitorKindChips } from "@/components/visitor-kinds";
import { UnitField } from "@/features/gate/unit-field";
import { closeScreen } from "@/lib/navigation";

import {
  manualEntryPrefillSchema,
  manualEntrySchema,
  type ManualEntryValues,
  REASON_KINDS,
} from "./manual-entry-form";
import { useManualEntryMutation } from "./queries";

export function ManualEntryScreen() {
  const { t } = useTranslation();
  const prefill = manualEntryPrefillSchema.parse(useLocalSearchParams());
  const { control, formState, handleSubmit } = useForm<ManualEntryValues>({
    resolver: zodResolver(manualEntrySchema),
    defaultValues: { ...prefill, reasonKind: undefined, otherReason: "" },
  });
  const unitId = useController({ control, name: "unitId" }).field;
  const unitLabel = useController({ control, name: "unitLabel" }).field;
  const reasonKind = useController({ control, name: "reasonKind" }).field;
  const recordMutation = useManualEntryMutation({ onSuccess: closeScreen });

  return (
    <FormScreen
      title={t("manualEntries.title")}
      submitLabel={t("gate.recordEntry")}
      onSubmit={handleSubmit((values) => recordMutation.mutate(values))}
      isDirty={formState.isDirty}
      mutation={recordMutation}
    >
      <Controller
        control={control}
        name="visitorKind"
        render={({ field }) => <VisitorKindChips value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        {...NAME_FIELD}
        control={control}
        name="visitorName"
        label={t("manualEntries.visitorName")}
      />
      <UnitField
        value={unitId.value ? { id: unitId.value, label: unitLabel.value } : null}
        error={formState.errors.unitId?.message}
        onChange={(unit) => {
          unitId.onChange(unit.id);
          unitLabel.onChange(unit.label);
        }}
      />
      <FormTextField
        {...PLATE_FIELD}
        control={control}
        name="plate"
        label={t("fields.optionalPlate")}
      />
      <Field label={t("manualEntries.reason")} error={formState.errors.reasonKind?.message}>
        <ChipGroup
          label={t("manualEntries.reason")}
          options={REASON_KINDS.map((value) => ({
            value,
            label: t(`manualEntries.reasons.${value}`),
          }))}
          value={reasonKind.value}
          onChange={reasonKind.onChange}
        />
      </Field>
      {reasonKind.value === "other" && (
        <FormTextField control={control} name="otherReason" label={t("common.reason")} multiline />
      )}
      <Banner tone="info" icon="info-outline" message={t("manualEntries.consequence")} />
    </FormScreen>
  );
}
