import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { BrandHeader } from "@/components/brand-header";
import { Screen } from "@/components/screen";
import { ScrollBody } from "@/components/scroll-body";
import { Button } from "@/components/ui/button";
import { EMAIL_FIELD } from "@/components/ui/field-presets";
import { FormTextField } from "@/components/ui/text-field";
import { StaffCodeSignIn } from "@/features/staff-codes/staff-code-sign-in";
import { createFieldErrorHandler } from "@/lib/form-errors";
import { i18n } from "@/lib/i18n";
import { buildRequiredText, MAX_IDENTIFIER_LENGTH } from "@/lib/validation";
import { useSessionStore } from "@/stores/session-store";

import { useHasSms, useRequestCodeMutation } from "./queries";
import { SignInHero } from "./sign-in-hero";

const signInSchema = z.object({
  identifier: buildRequiredText(MAX_IDENTIFIER_LENGTH, i18n.t("signIn.identifierRequired")),
});

export function SignInScreen() {
  const { t } = useTranslation();
  const hasSms = useHasSms();
  const form = useForm({ resolver: zodResolver(signInSchema), defaultValues: { identifier: "" } });
  const requestMutation = useRequestCodeMutation({
    onSuccess: () => router.navigate("/verify-code"),
    handleError: createFieldErrorHandler(form),
  });
  const submitForm = form.handleSubmit(({ identifier }) => {
    useSessionStore.setState({ identifier });
    requestMutation.mutate(identifier);
  });

  return (
    <Screen
      header={<BrandHeader />}
      footer={
        <>
          <Button
            label={t("signIn.sendCode")}
            isBusy={requestMutation.isPending}
            onPress={submitForm}
          />
          <StaffCodeSignIn />
        </>
      }
    >
      <ScrollBody>
        <SignInHero />
        <FormTextField
          {...EMAIL_FIELD}
          control={form.control}
          name="identifier"
          icon="person-outline"
          label={t(hasSms ? "signIn.identifier" : "fields.email")}
          hint={t("signIn.hint")}
          autoComplete="username"
          enterKeyHint="send"
          onSubmitEditing={() => submitForm()}
        />
      </ScrollBody>
    </Screen>
  );
}
