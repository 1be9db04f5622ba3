import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { i18n } from "@/lib/i18n";
import { buildRequiredText, MAX_NAME_LENGTH, MAX_PHONE_LENGTH } from "@/lib/validation";

import { NAME_FIELD, PHONE_FIELD } from "./ui/field-presets";
import { FormTextField } from "./ui/text-field";

export const profileSchema = z.object({
  name: buildRequiredText(MAX_NAME_LENGTH, i18n.t("validation.nameRequired")),
  phone: buildRequiredText(MAX_PHONE_LENGTH, i18n.t("validation.phoneRequired")),
});

/** The user's own name and contact number, for a `FormProvider` that includes `profileSchema`. */
export function ProfileFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<z.infer<typeof profileSchema>>();
  return (
    <>
      <FormTextField
        {...NAME_FIELD}
        control={control}
        name="name"
        label={t("fields.fullName")}
        autoComplete="name"
      />
      <FormTextField
        {...PHONE_FIELD}
        control={control}
        name="phone"
        label={t("settings.contactNumber")}
        hint={t("settings.contactNumberHint")}
        autoComplete="tel"
      />
    </>
  );
}
