import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormScreen } from "@/components/form-screen";
import { EMAIL_FIELD, NAME_FIELD, PHONE_FIELD } from "@/components/ui/field-presets";
import { FormTextField } from "@/components/ui/text-field";
import { useRecordId } from "@/hooks/use-record-id";
import { createFieldErrorHandler } from "@/lib/form-errors";
import { i18n } from "@/lib/i18n";
import { closeScreen } from "@/lib/navigation";
import {
  buildOptionalText,
  buildRequiredText,
  MAX_IDENTIFIER_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PHONE_LENGTH,
} from "@/lib/validation";

import { useCreateUserMutation } from "./queries";

const userSchema = z.object({
  name: buildRequiredText(MAX_NAME_LENGTH, i18n.t("validation.nameRequired")),
  phone: buildRequiredText(MAX_PHONE_LENGTH, i18n.t("validation.phoneRequired")),
  email: buildOptionalText(MAX_IDENTIFIER_LENGTH),
});

export function UserFormScreen() {
  const { t } = useTranslation();
  const userId = useRecordId();
  const form = useForm({
    resolver: zodResolver(userSchema),
    defaultValues: { name: "", phone: "", email: "" },
  });
  const createMutation = useCreateUserMutation({
    onSuccess: closeScreen,
    handleError: createFieldErrorHandler(form),
  });
  const submitForm = form.handleSubmit((values) =>
    createMutation.mutate({ ...values, id: userId, role: "guard", email: values.email || null }),
  );
  return (
    <FormScreen
      title={t("people.addGuard")}
      submitLabel={t("people.submitGuard")}
      onSubmit={submitForm}
      isDirty={form.formState.isDirty}
      mutation={createMutation}
    >
      <FormTextField
        {...NAME_FIELD}
        control={form.control}
        name="name"
        label={t("fields.fullName")}
      />
      <FormTextField
        {...PHONE_FIELD}
        control={form.control}
        name="phone"
        label={t("fields.phone")}
      />
      <FormTextField
        {...EMAIL_FIELD}
        control={form.control}
        name="email"
        label={t("fields.optionalEmail")}
        hint={t("people.signInHint")}
      />
    </FormScreen>
  );
}
