import { zodResolver } from "@hookform/resolvers/zod";
import { useLocalSearchParams } from "expo-router";
import { type Control, useForm } from "react-hook-form";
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

import { useCreateUnitMutation, useRenameUnitMutation } from "./queries";

const unitSchema = z.object({
  label: buildRequiredText(MAX_UNIT_LABEL_LENGTH, i18n.t("units.labelRequired")),
});

function useUnitForm(label: string) {
  const form = useForm({ resolver: zodResolver(unitSchema), defaultValues: { label } });
  return { form, handlers: { onSuccess: closeScreen, handleError: createFieldErrorHandler(form) } };
}

function LabelField({ control }: { control: Control<z.infer<typeof unitSchema>> }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...UNIT_FIELD}
      control={control}
      name="label"
      label={t("units.label")}
      placeholder={t("fields.unitExample")}
      hint={t("units.labelHint")}
      autoFocus
    />
  );
}

export function UnitFormScreen() {
  const { t } = useTranslation();
  const unitId = useRecordId();
  const { form, handlers } = useUnitForm("");
  const createMutation = useCreateUnitMutation(handlers);
  return (
    <FormScreen
      title={t("units.add")}
      submitLabel={t("units.submit")}
      onSubmit={form.handleSubmit(({ label }) => createMutation.mutate({ id: unitId, label }))}
      isDirty={form.formState.isDirty}
      mutation={createMutation}
    >
      <LabelField control={form.control} />
    </FormScreen>
  );
}

export function UnitRenameScreen() {
  const { t } = useTranslation();
  const { unitId, label = "" } = useLocalSearchParams<{ unitId: string; label?: string }>();
  const { form, handlers } = useUnitForm(label);
  const renameMutation = useRenameUnitMutation(unitId, handlers);
  return (
    <FormScreen
      title={t("units.rename")}
      submitLabel={t("common.save")}
      onSubmit={form.handleSubmit((values) => renameMutation.mutate(values.label))}
      isDirty={form.formState.isDirty}
      mutation={renameMutation}
    >
      <LabelField control={form.control} />
    </FormScreen>
  );
}
