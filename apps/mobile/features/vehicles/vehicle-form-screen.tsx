import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormScreen } from "@/components/form-screen";
import { Banner } from "@/components/ui/banner";
import { ChipGroup } from "@/components/ui/chip-group";
import { PLATE_FIELD } from "@/components/ui/field-presets";
import { FormTextField } from "@/components/ui/text-field";
import { useRecordId } from "@/hooks/use-record-id";
import { createFieldErrorHandler } from "@/lib/form-errors";
import { i18n } from "@/lib/i18n";
import { closeScreen } from "@/lib/navigation";
import { buildOptionalText, buildRequiredText, MAX_PLATE_LENGTH } from "@/lib/validation";

import { useCreateVehicleMutation } from "./queries";

const MAX_DESCRIPTION_LENGTH = 60;

const vehicleSchema = z.object({
  kind: z.enum(["car", "motorcycle", "other"]),
  plate: buildRequiredText(MAX_PLATE_LENGTH, i18n.t("vehicles.plateRequired")),
  description: buildOptionalText(MAX_DESCRIPTION_LENGTH),
});

export function VehicleFormScreen() {
  const { t } = useTranslation();
  const vehicleId = useRecordId();
  const form = useForm<z.infer<typeof vehicleSchema>>({
    resolver: zodResolver(vehicleSchema),
    defaultValues: { kind: "car", plate: "", description: "" },
  });
  const { field: kindField } = useController({ control: form.control, name: "kind" });
  const createMutation = useCreateVehicleMutation({
    onSuccess: closeScreen,
    handleError: createFieldErrorHandler(form),
  });

  return (
    <FormScreen
      title={t("vehicles.add")}
      submitLabel={t("vehicles.submit")}
      onSubmit={form.handleSubmit((values) => createMutation.mutate({ id: vehicleId, ...values }))}
      isDirty={form.formState.isDirty}
      mutation={createMutation}
    >
      <ChipGroup
        label={t("vehicles.kind")}
        options={vehicleSchema.shape.kind.options.map((value) => ({
          value,
          label: t(`vehicles.kinds.${value}`),
        }))}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <FormTextField
        {...PLATE_FIELD}
        control={form.control}
        name="plate"
        label={t("fields.plate")}
        placeholder={t("vehicles.plateExample")}
      />
      <FormTextField
        control={form.control}
        name="description"
        icon="palette"
        label={t("vehicles.description")}
        placeholder={t("vehicles.descriptionExample")}
      />
      <Banner tone="info" icon="lock-outline" message={t("vehicles.privacyHint")} />
    </FormScreen>
  );
}
