import { Controller, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { NAME_FIELD, PLATE_FIELD } from "@/components/ui/field-presets";
import { FormTextField } from "@/components/ui/text-field";
import { VISITOR_KINDS, VisitorKindChips } from "@/components/visitor-kinds";
import { UnitField } from "@/features/gate/unit-field";
import { i18n } from "@/lib/i18n";
import {
  buildOptionalText,
  buildRequiredText,
  MAX_NAME_LENGTH,
  MAX_PLATE_LENGTH,
} from "@/lib/validation";

export const visitorSchema = z.object({
  visitorKind: z.enum(VISITOR_KINDS),
  visitorName: buildRequiredText(MAX_NAME_LENGTH, i18n.t("validation.nameRequired")),
  unitId: z.string().min(1, i18n.t("entryRequests.unitRequired")),
  unitLabel: z.string(),
  plate: buildOptionalText(MAX_PLATE_LENGTH),
});

/** Reads the default values of `visitorSchema` from route parameters. */
export const visitorPrefillSchema = z.object({
  visitorKind: visitorSchema.shape.visitorKind.catch("guest"),
  visitorName: z.string().catch(""),
  unitId: z.string().catch(""),
  unitLabel: z.string().catch(""),
  plate: z.string().catch(""),
});

/** The fields of `visitorSchema`. It must be inside the form's `FormProvider`. */
export function VisitorFields() {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<z.infer<typeof visitorSchema>>();
  return (
    <>
      <Controller
        control={control}
        name="visitorKind"
        render={({ field }) => <VisitorKindChips value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        {...NAME_FIELD}
        control={control}
        name="visitorName"
        label={t("entryRequests.visitorName")}
      />
      <Controller
        control={control}
        name="unitId"
        render={({ field, fieldState }) => (
          <UnitField
            value={field.value ? { id: field.value, label: getValues("unitLabel") } : null}
            error={fieldState.error?.message}
            onChange={(unit) => {
              setValue("unitLabel", unit.label);
              field.onChange(unit.id);
            }}
          />
        )}
      />
      <FormTextField
        {...PLATE_FIELD}
        control={control}
        name="plate"
        label={t("fields.optionalPlate")}
      />
    </>
  );
}
