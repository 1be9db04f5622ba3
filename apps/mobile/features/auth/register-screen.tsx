import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Screen } from "@/components/screen";
import { ScrollBody } from "@/components/scroll-body";
import { StackHeader } from "@/components/stack-header";
import { TradeField, TRADES } from "@/components/trade-field";
import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { ChoiceCards } from "@/components/ui/choice-cards";
import { Field, PickerField } from "@/components/ui/field";
import { NAME_FIELD, PHONE_FIELD, UNIT_FIELD } from "@/components/ui/field-presets";
import { SwitchRow } from "@/components/ui/switch-row";
import { FormTextField } from "@/components/ui/text-field";
import { useDisclosure } from "@/hooks/use-disclosure";
import { createFieldErrorHandler } from "@/lib/form-errors";
import { i18n } from "@/lib/i18n";
import { closeScreen } from "@/lib/navigation";
import {
  buildOptionalText,
  buildRequiredText,
  MAX_NAME_LENGTH,
  MAX_PHONE_LENGTH,
  MAX_UNIT_LABEL_LENGTH,
} from "@/lib/validation";
import { useSessionStore } from "@/stores/session-store";

import { EstatePickerSheet } from "./estate-picker-sheet";
import { useRegisterMutation, useSignOutMutation } from "./queries";

const APPLICANT_ROLES = ["resident", "worker"] as const;

const registrationSchema = z
  .object({
    estateId: z.string().min(1, i18n.t("register.estateRequired")),
    estateName: z.string(),
    role: z.enum(APPLICANT_ROLES),
    name: buildRequiredText(MAX_NAME_LENGTH, i18n.t("validation.nameRequired")),
    phone: buildRequiredText(MAX_PHONE_LENGTH, i18n.t("validation.phoneRequired")),
    unitLabel: buildOptionalText(MAX_UNIT_LABEL_LENGTH),
    trade: z.enum(TRADES),
    directoryVisible: z.boolean(),
  })
  .refine(({ role, unitLabel }) => role === "worker" || unitLabel !== "", {
    path: ["unitLabel"],
    error: i18n.t("register.unitRequired"),
  });

export function RegisterScreen() {
  const { t } = useTranslation();
  // A user exists here when a previous application is being replaced.
  const { user, identifier } = useSessionStore();
  const estatePicker = useDisclosure();
  const form = useForm<z.infer<typeof registrationSchema>>({
    resolver: zodResolver(registrationSchema),
    defaultValues: {
      estateId: user?.estate.id ?? "",
      estateName: user?.estate.name ?? "",
      role: user?.role === "worker" ? "worker" : "resident",
      name: user?.name ?? "",
      phone: user?.phone ?? (identifier.includes("@") ? "" : identifier),
      unitLabel: user?.requestedUnitLabel ?? "",
      trade: user?.trade ?? "plumbing",
      directoryVisible: false,
    },
  });
  const [role, estateName] = useWatch({ control: form.control, name: ["role", "estateName"] });
  const signOutMutation = useSignOutMutation();
  const registerMutation = useRegisterMutation({ handleError: createFieldErrorHandler(form) });
  const submitForm = form.handleSubmit(({ estateName: _estateName, unitLabel, ...values }) =>
    registerMutation.mutate({ ...values, unitLabel: unitLabel || null }),
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t("register.title")}
          onNavigate={user ? closeScreen : signOutMutation.mutate}
        />
      }
      footer={
        <Button
          label={t("register.submit")}
          isBusy={registerMutation.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScrollBody>
        <PickerField
          label={t("fields.estate")}
          icon="location-city"
          valueText={estateName || t("register.chooseEstate")}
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
          label={t("fields.phone")}
          autoComplete="tel"
        />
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
            form.setValue("estateName", estate.name);
            estatePicker.close();
          }}
        />
      )}
    </Screen>
  );
}
