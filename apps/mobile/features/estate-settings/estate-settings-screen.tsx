import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormLoader } from "@/components/form-loader";
import { FormScreen } from "@/components/form-screen";
import { PHONE_FIELD } from "@/components/ui/field-presets";
import { GroupTitle } from "@/components/ui/section-title";
import { FormTextField } from "@/components/ui/text-field";
import type { EstateSettingsResponse } from "@/lib/api/types";
import { createFieldErrorHandler } from "@/lib/form-errors";
import { closeScreen } from "@/lib/navigation";

import {
  BANK_FIELD_NAMES,
  buildSettingsValues,
  estateSettingsSchema,
  PHONE_FIELD_NAMES,
} from "./estate-settings-form";
import { useEstateSettingsQuery, useUpdateEstateSettingsMutation } from "./queries";

const BANK_FIELD_ICONS = {
  bankName: "account-balance",
  bankAccountName: "badge",
  bankAccountNumber: "tag",
} as const;

function EstateSettingsForm({ settings }: { settings: EstateSettingsResponse }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(estateSettingsSchema),
    defaultValues: buildSettingsValues(settings),
  });
  const updateMutation = useUpdateEstateSettingsMutation({
    onSuccess: closeScreen,
    handleError: createFieldErrorHandler(form),
  });
  return (
    <FormScreen
      title={t("estateSettings.title")}
      submitLabel={t("common.save")}
      onSubmit={form.handleSubmit((values) => updateMutation.mutate(values))}
      isDirty={form.formState.isDirty}
      mutation={updateMutation}
    >
      <FormTextField
        control={form.control}
        name="name"
        icon="holiday-village"
        autoCapitalize="words"
        label={t("estateSettings.name")}
      />
      <GroupTitle title={t("estateSettings.phones")} />
      {PHONE_FIELD_NAMES.map((name) => (
        <FormTextField
          key={name}
          {...PHONE_FIELD}
          control={form.control}
          name={name}
          label={t(`estateSettings.${name}`)}
        />
      ))}
      <GroupTitle title={t("estateSettings.bankAccount")} />
      {BANK_FIELD_NAMES.map((name) => (
        <FormTextField
          key={name}
          control={form.control}
          name={name}
          icon={BANK_FIELD_ICONS[name]}
          autoCorrect={false}
          label={t(`estateSettings.${name}`)}
        />
      ))}
    </FormScreen>
  );
}

export function EstateSettingsScreen() {
  const { t } = useTranslation();
  return (
    <FormLoader title={t("estateSettings.title")} query={useEstateSettingsQuery()}>
      {(settings) => <EstateSettingsForm settings={settings} />}
    </FormLoader>
  );
}
