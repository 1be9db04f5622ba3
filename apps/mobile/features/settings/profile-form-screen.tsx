import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormScreen } from "@/components/form-screen";
import { NAME_FIELD, PHONE_FIELD } from "@/components/ui/field-presets";
import { FormTextField } from "@/components/ui/text-field";
import { useCurrentUser } from "@/hooks/use-current-user";
import { createFieldErrorHandler } from "@/lib/form-errors";
import { i18n } from "@/lib/i18n";
import { closeScreen } from "@/lib/navigation";
import { formatIdentifier } from "@/lib/phone";
import { buildRequiredText, MAX_NAME_LENGTH, MAX_PHONE_LENGTH } from "@/lib/validation";

import { useUpdateProfileMutation } from "./queries";

const profileSchema = z.object({
  name: buildRequiredText(MAX_NAME_LENGTH, i18n.t("validation.nameRequired")),
  phone: buildRequiredText(MAX_PHONE_LENGTH, i18n.t("validation.phoneRequired")),
});

export function ProfileFormScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { name: user.name, phone: formatIdentifier(user.phone ?? "") },
  });
  const profileMutation = useUpdateProfileMutation({
    onSuccess: closeScreen,
    handleError: createFieldErrorHandler(form),
  });
  return (
    <FormScreen
      title={t("settings.editProfile")}
      submitLabel={t("common.save")}
      onSubmit={form.handleSubmit((values) => profileMutation.mutate(values))}
      isDirty={form.formState.isDirty}
      mutation={profileMutation}
    >
      <FormTextField
        {...NAME_FIELD}
        control={form.control}
        name="name"
        label={t("fields.fullName")}
        autoComplete="name"
      />
      <FormTextField
        {...PHONE_FIELD}
        control={form.control}
        name="phone"
        label={t("settings.contactNumber")}
        hint={t("settings.contactNumberHint")}
        autoComplete="tel"
      />
    </FormScreen>
  );
}
