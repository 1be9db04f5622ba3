import { zodResolver } from "@hookform/resolvers/zod";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormScreen } from "@/components/form-screen";
import { Banner } from "@/components/ui/banner";
import { FormTextField } from "@/components/ui/text-field";
import { UnitField } from "@/features/gate/unit-field";
import { PhotoField } from "@/features/photos/photo-field";
import { usePhotoDrafts } from "@/features/photos/use-photo-drafts";
import { useRecordId } from "@/hooks/use-record-id";
import { createFieldErrorHandler } from "@/lib/form-errors";
import { i18n } from "@/lib/i18n";
import { closeScreen } from "@/lib/navigation";
import { buildOptionalText } from "@/lib/validation";

import { useCreateParcelMutation } from "./queries";

const MAX_DESCRIPTION_LENGTH = 80;

const prefillSchema = z.object({
  parcelId: z.string().optional(),
  unitId: z.string().catch(""),
  unitLabel: z.string().catch(""),
});
const parcelSchema = z.object({
  unitId: z.string().min(1, i18n.t("parcels.unitRequired")),
  description: buildOptionalText(MAX_DESCRIPTION_LENGTH),
});

export function ParcelFormScreen() {
  const { t } = useTranslation();
  const newParcelId = useRecordId();
  const photoDrafts = usePhotoDrafts();
  const prefill = prefillSchema.parse(useLocalSearchParams());
  const [unitLabel, setUnitLabel] = useState(prefill.unitLabel);
  const form = useForm({
    resolver: zodResolver(parcelSchema),
    defaultValues: { unitId: prefill.unitId, description: "" },
  });
  const createMutation = useCreateParcelMutation(photoDrafts, {
    onSuccess: closeScreen,
    handleError: createFieldErrorHandler(form),
  });
  const submitForm = form.handleSubmit((values) => {
    // `prefill.parcelId` is an entry request's id, which another unit's parcel must not take.
    const prefilledId = values.unitId === prefill.unitId ? prefill.parcelId : undefined;
    createMutation.mutate({ id: prefilledId ?? newParcelId, ...values });
  });

  return (
    <FormScreen
      title={t("parcels.record")}
      submitLabel={t("parcels.submit")}
      onSubmit={submitForm}
      isDirty={form.formState.isDirty || photoDrafts.files.length > 0}
      mutation={createMutation}
    >
      <Controller
        control={form.control}
        name="unitId"
        render={({ field, fieldState }) => (
          <UnitField
            value={field.value ? { id: field.value, label: unitLabel } : null}
            error={fieldState.error?.message}
            onChange={(unit) => {
              field.onChange(unit.id);
              setUnitLabel(unit.label);
            }}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="description"
        icon="inventory-2"
        label={t("parcels.description")}
        placeholder={t("parcels.descriptionExample")}
      />
      <PhotoField label={t("parcels.photo")} drafts={photoDrafts} maxCount={1} />
      <Banner tone="info" icon="info-outline" message={t("parcels.formHint")} />
    </FormScreen>
  );
}
