import { zodResolver } from "@hookform/resolvers/zod";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/form-screen";
import { ProfileFields, profileSchema } from "@/components/profile-fields";
import { useCurrentUser } from "@/hooks/use-current-user";
import { createFieldErrorHandler } from "@/lib/form-errors";
import { closeScreen } from "@/lib/navigation";
import { formatIdentifier } from "@/lib/phone";
import { buildOptionalText, MAX_PHONE_LENGTH } from "@/lib/validation";

import { useUpdateProfileMutation } from "./queries";

const optionalPhoneProfileSchema = profileSchema.extend({
  phone: buildOptionalText(MAX_PHONE_LENGTH),
});

export function ProfileFormScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const form = useForm({
    resolver: zodResolver(user.phone === null ? optionalPhoneProfileSchema : profileSchema),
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
      onSubmit={form.handleSubmit(({ name, phone }) =>
        profileMutation.mutate({ name, phone: phone || null }),
      )}
      isDirty={form.formState.isDirty}
      mutation={profileMutation}
    >
      <FormProvider {...form}>
        <ProfileFields />
      </FormProvider>
    </FormScreen>
  );
}
