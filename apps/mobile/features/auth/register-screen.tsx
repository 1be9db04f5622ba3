import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { Controller, FormProvider, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DiscardGuard } from "@/components/form-screen";
import { ProfileFields } from "@/components/profile-fields";
import { Screen } from "@/components/screen";
import { ScrollBody } from "@/components/scroll-body";
import { StackHeader } from "@/components/stack-header";
import { TradeField } from "@/components/trade-field";
import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { ChoiceCards } from "@/components/ui/choice-cards";
import { Field, PickerField } from "@/components/ui/field";
import { UNIT_FIELD } from "@/components/ui/field-presets";
import { SwitchRow } from "@/components/ui/switch-row";
import { FormTextField } from "@/components/ui/text-field";
import { useDisclosure } from "@/hooks/use-disclosure";
import { createFieldErrorHandler } from "@/lib/form-errors";
import { closeScreen } from "@/lib/navigation";
import { useSessionStore } from "@/stores/session-store";

import { EstatePickerSheet } from "./estate-picker-sheet";
import { useRegisterMutation } from "./queries";
import { APPLICANT_ROLES, buildRegistrationValues, registrationSchema } from "./registration-form";
import { SignOutSheet } from "./sign-out-button";

export function RegisterScreen() {
  const { t } = useTranslation();
  const { user, identifier } = useSessionStore();
  const estatePicker = useDisclosure();
  const signOutSheet = useDisclosure();
  const [estateName, setEstateName] = useState(user?.estate.name);
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: buildRegistrationValues(user, identifier),
  });
  const role = useWatch({ control: form.control, name: "role" });
  const registerMutation = useRegisterMutation({ handleError: createFieldErrorHandler(form) });
  const { isDirty } = form.formState;
  const { isPending, isSuccess } = registerMutation;
  const submitForm = form.handleSubmit(({ unitLabel, ...values }) =>
    registerMutation.mutate({ ...values, unitLabel: unitLabel || null }),
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t("register.title")}
          onNavigate={user ? closeScreen : signOutSheet.open}
        />
      }
      footer={<Button label={t("register.submit")} isBusy={isPending} onPress={submitForm} />}
    >
      <ScrollBody>
        <PickerField
          label={t("fields.estate")}
          icon="location-city"
          valueText={estateName ?? t("register.chooseEstate")}
          error={form.formState.errors.estateId?.message}
          onPress={estatePicker.open}
        />
        <Field label={t("register.role")}>
          <ChoiceCards
            label={t("register.role")}
            options={APPLICANT_ROLES.map((value) => ({
              value,
              label: t(`roles.${value}`),
              description: t(`register.roleDescriptions.${value}`),
            }))}
            value={role}
            onChange={(value) => form.setValue("role", value)}
          />
        </Field>
        <FormProvider {...form}>
          <ProfileFields />
        </FormProvider>
        {role === "worker" ? (
          <Controller
            control={form.control}
            name="trade"
            render={({ field }) => <TradeField value={field.value} onChange={field.onChange} />}
          />
        ) : (
          <>
            <FormTextField
              {...UNIT_FIELD}
              control={form.control}
              name="unitLabel"
              label={t("fields.unit")}
              placeholder={t("fields.unitExample")}
            />
            <RowGroup>
              <Controller
                control={form.control}
                name="directoryVisible"
                render={({ field }) => (
                  <SwitchRow
                    title={t("fields.directoryVisible")}
                    subtitle={t("fields.directoryVisibleHint")}
                    value={field.value}
                    onChange={field.onChange}
                  />
                )}
              />
            </RowGroup>
          </>
        )}
      </ScrollBody>
      {estatePicker.isOpen && (
        <EstatePickerSheet
          onClose={estatePicker.close}
          onSelect={(estate) => {
            form.setValue("estateId", estate.id, { shouldValidate: true });
            setEstateName(estate.name);
            estatePicker.close();
          }}
        />
      )}
      {signOutSheet.isOpen && <SignOutSheet onClose={signOutSheet.close} />}
      {user && <DiscardGuard hasUnsavedInput={isDirty && !isPending && !isSuccess} />}
    </Screen>
  );
}
