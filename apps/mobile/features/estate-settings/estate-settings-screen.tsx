import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/form-screen";
import { QueryFallback } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { ScrollBody } from "@/components/scroll-body";
import { StackHeader } from "@/components/stack-header";
import { PHONE_FIELD } from "@/components/ui/field-presets";
import { GroupTitle } from "@/components/ui/section-title";
import { RowsSkeleton } from "@/components/ui/skeleton";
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
  const settingsQuery = useEstateSettingsQuery();
  if (settingsQuery.data) return <EstateSettingsForm settings={settingsQuery.data} />;
  return (
    <Screen header={<StackHeader title={t("estateSettings.title")} navigation="close" />}>
      <ScrollBody>
        <QueryFallback query={settingsQuery} skeleton={<RowsSkeleton />} />
      </ScrollBody>
    </Screen>
  );
}
