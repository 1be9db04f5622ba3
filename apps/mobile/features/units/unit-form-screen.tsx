import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormScreen } from "@/components/form-screen";
import { UNIT_FIELD } from "@/components/ui/field-presets";
import { FormTextField } from "@/components/ui/text-field";
import { useRecordId } from "@/hooks/use-record-id";
import { createFieldErrorHandler } from "@/lib/form-errors";
import { i18n } from "@/lib/i18n";
import { closeScreen } from "@/lib/navigation";
import { buildRequiredText, MAX_UNIT_LABEL_LENGTH } from "@/lib/validation";

import { useCreateUnitMutation } from "./queries";

const unitSchema = z.object({
  label: buildRequiredText(MAX_UNIT_LABEL_LENGTH, i18n.t("units.labelRequired")),
});

export function UnitFormScreen() {
  const { t } = useTranslation();
  const unitId = useRecordId();
  const form = useForm({ resolver: zodResolver(unitSchema), defaultValues: { label: "" } });
  const createMutation = useCreateUnitMutation({
    onSuccess: closeScreen,
    handleError: createFieldErrorHandler(form),
  });
  return (
    <FormScreen
      title={t("units.add")}
      submitLabel={t("units.submit")}
      onSubmit={form.handleSubmit(({ label }) => createMutation.mutate({ id: unitId, label }))}
      isDirty={form.formState.isDirty}
      mutation={createMutation}
    >
      <FormTextField
        {...UNIT_FIELD}
        control={form.control}
        name="label"
        label={t("units.label")}
        placeholder={t("fields.unitExample")}
        hint={t("units.labelHint")}
        autoFocus
      />
    </FormScreen>
  );
}
