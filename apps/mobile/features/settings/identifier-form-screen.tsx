import { zodResolver } from "@hookform/resolvers/zod";
import { useLocalSearchParams } from "expo-router";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormScreen } from "@/components/form-screen";
import { Banner } from "@/components/ui/banner";
import { ChipGroup } from "@/components/ui/chip-group";
import { Field } from "@/components/ui/field";
import { EMAIL_FIELD, PHONE_FIELD } from "@/components/ui/field-presets";
import { Text } from "@/components/ui/text";
import { FormTextField } from "@/components/ui/text-field";
import { useCurrentUser } from "@/hooks/use-current-user";
import { createFieldErrorHandler } from "@/lib/form-errors";
import { i18n } from "@/lib/i18n";
import { formatIdentifier } from "@/lib/phone";
import { buildRequiredText, MAX_IDENTIFIER_LENGTH } from "@/lib/validation";

import { IdentifierCodesForm } from "./identifier-codes-form";
import { useIdentifierCodesMutation } from "./queries";

const FIELD_PRESETS = { phone: PHONE_FIELD, email: EMAIL_FIELD };

const identifiersSchema = z.object({
  newIdentifier: buildRequiredText(MAX_IDENTIFIER_LENGTH, i18n.t("signIn.identifierRequired")),
  currentIdentifier: z.string(),
});

export function IdentifierFormScreen() {
  const { t } = useTranslation();
  const kind = useLocalSearchParams().kind === "email" ? "email" : "phone";
  const { email, signInIdentifiers } = useCurrentUser();
  const form = useForm({
    resolver: zodResolver(identifiersSchema),
    // E-mail is the default, because it works on every server and outlives a lost phone.
    defaultValues: { newIdentifier: "", currentIdentifier: email ?? signInIdentifiers[0] ?? "" },
  });
  const codesMutation = useIdentifierCodesMutation({ handleError: createFieldErrorHandler(form) });

  if (codesMutation.isSuccess)
    return (
      <IdentifierCodesForm identifiers={codesMutation.variables} onEdit={codesMutation.reset} />
    );
  return (
    <FormScreen
      title={t(`identifierChange.titles.${kind}`)}
      submitLabel={t("identifierChange.sendCodes")}
      onSubmit={form.handleSubmit((identifiers) => codesMutation.mutate(identifiers))}
      isDirty={form.formState.isDirty}
      mutation={codesMutation}
    >
      <Text>{t("identifierChange.introduction")}</Text>
      <FormTextField
        {...FIELD_PRESETS[kind]}
        control={form.control}
        name="newIdentifier"
        label={t(`identifierChange.newLabels.${kind}`)}
      />
      <Controller
        control={form.control}
        name="currentIdentifier"
        render={({ field, fieldState }) => (
          <Field label={t("identifierChange.currentLabel")} error={fieldState.error?.message}>
            <ChipGroup
              label={t("identifierChange.currentLabel")}
              options={signInIdentifiers.map((value) => ({
                value,
                label: formatIdentifier(value),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Banner tone="info" icon="devices" message={t("identifierChange.signsOutOthers")} />
    </FormScreen>
  );
}
