import { zodResolver } from "@hookform/resolvers/zod";
import { useLocalSearchParams } from "expo-router";
import { FormProvider, useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/form-screen";
import { Banner } from "@/components/ui/banner";
import { ChipGroup } from "@/components/ui/chip-group";
import { Field } from "@/components/ui/field";
import { FormTextField } from "@/components/ui/text-field";
import { VisitorFields, visitorPrefillSchema } from "@/features/entry-requests/visitor-fields";
import { closeScreen } from "@/lib/navigation";

import { manualEntrySchema, type ManualEntryValues, REASON_KINDS } from "./manual-entry-form";
import { useManualEntryMutation } from "./queries";

export function ManualEntryScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ replacedEntryId?: string }>();
  const prefill = visitorPrefillSchema.parse(params);
  const form = useForm<ManualEntryValues>({
    resolver: zodResolver(manualEntrySchema),
    defaultValues: { ...prefill, reasonKind: undefined, otherReason: "" },
  });
  const { field, fieldState } = useController({ control: form.control, name: "reasonKind" });
  const recordMutation = useManualEntryMutation(params.replacedEntryId, { onSuccess: closeScreen });

  return (
    <FormScreen
      title={t("manualEntries.title")}
      submitLabel={t("gate.recordEntry")}
      onSubmit={form.handleSubmit((values) => recordMutation.mutate(values))}
      isDirty={form.formState.isDirty}
      mutation={recordMutation}
    >
      <FormProvider {...form}>
        <VisitorFields />
      </FormProvider>
      <Field label={t("manualEntries.reason")} error={fieldState.error?.message}>
        <ChipGroup
          label={t("manualEntries.reason")}
          options={REASON_KINDS.map((value) => ({
            value,
            label: t(`manualEntries.reasons.${value}`),
          }))}
          value={field.value}
          onChange={field.onChange}
        />
      </Field>
      {field.value === "other" && (
        <FormTextField
          control={form.control}
          name="otherReason"
          label={t("common.reason")}
          multiline
        />
      )}
      <Banner tone="info" icon="info-outline" message={t("manualEntries.consequence")} />
    </FormScreen>
  );
}
