import { zodResolver } from "@hookform/resolvers/zod";
import { useLocalSearchParams } from "expo-router";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormLoader } from "@/components/form-loader";
import { FormScreen } from "@/components/form-screen";
import type { UserResponse } from "@/lib/api/types";
import { createFieldErrorHandler } from "@/lib/form-errors";
import { closeScreen } from "@/lib/navigation";
import { formatIdentifier } from "@/lib/phone";

import { useUpdateUserMutation, useUserQuery } from "./queries";
import { UserFields } from "./user-fields";
import {
  isManagedRole,
  optionalPhoneUserSchema,
  type UserFormValues,
  userSchema,
} from "./user-form";

function UserEditForm({ user }: { user: UserResponse }) {
  const { t } = useTranslation();
  const form = useForm<UserFormValues>({
    resolver: zodResolver(user.phone === null ? optionalPhoneUserSchema : userSchema),
    defaultValues: {
      role: user.role,
      name: user.name,
      phone: formatIdentifier(user.phone ?? ""),
      email: user.email ?? "",
      trade: user.trade ?? "other",
      unitId: user.unitId ?? "",
    },
  });
  const setsIdentifiers = isManagedRole(user.role);
  const updateMutation = useUpdateUserMutation(user.id, {
    onSuccess: closeScreen,
    handleError: createFieldErrorHandler(form),
  });
  const submitForm = form.handleSubmit(({ name, phone, email, trade }) =>
    updateMutation.mutate({
      name,
      phone: phone || null,
      trade,
      ...(setsIdentifiers && { email: email || null }),
    }),
  );
  return (
    <FormScreen
      title={t("people.edit")}
      submitLabel={t("common.save")}
      onSubmit={submitForm}
      isDirty={form.formState.isDirty}
      mutation={updateMutation}
    >
      <UserFields control={form.control} setsIdentifiers={setsIdentifiers} />
    </FormScreen>
  );
}

export function UserEditScreen() {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return (
    <FormLoader title={t("people.edit")} query={useUserQuery(userId)}>
      {(user) => <UserEditForm user={user} />}
    </FormLoader>
  );
}
