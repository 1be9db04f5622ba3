import { zodResolver } from "@hookform/resolvers/zod";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/form-screen";
import { Field } from "@/components/ui/field";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useHasSms } from "@/features/auth/queries";
import { UnitPickerField } from "@/features/units/unit-picker-field";
import { useUnitAssignment } from "@/features/units/use-unit-assignment";
import { useRecordId } from "@/hooks/use-record-id";
import type { UnitAssignment } from "@/lib/api/types";
import { createFieldErrorHandler } from "@/lib/form-errors";
import { closeScreen } from "@/lib/navigation";

import { useCreateUserMutation } from "./queries";
import { UserFields } from "./user-fields";
import { ROLES, type UserFormValues, userSchema, userSchemaWithoutSms } from "./user-form";

export function UserFormScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ role?: string; unitId?: string; unitLabel?: string }>();
  const userId = useRecordId();
  const hasSms = useHasSms();
  const [unitLabel, setUnitLabel] = useState(params.unitLabel ?? "");
  const form = useForm<UserFormValues>({
    resolver: zodResolver(hasSms ? userSchema : userSchemaWithoutSms),
    defaultValues: {
      role: ROLES.find((role) => role === params.role) ?? "guard",
      name: "",
      phone: "",
      email: "",
      trade: "plumbing",
      unitId: params.unitId ?? "",
    },
  });
  const role = useWatch({ control: form.control, name: "role" });
  const createMutation = useCreateUserMutation({
    onSuccess: closeScreen,
    handleError: createFieldErrorHandler(form),
  });

  function createUser(unitAssignment: UnitAssignment): void {
    const { email, ...values } = form.getValues();
    createMutation.mutate({
      ...values,
      ...unitAssignment,
      id: userId,
      email: email.trim() || null,
    });
  }

  const assignment = useUnitAssignment(createUser);
  const submitForm = form.handleSubmit(({ unitId }) =>
    role === "resident" ? assignment.assignUnit(unitId) : createUser({ unitId: null }),
  );

  return (
    <FormScreen
      title={t(`people.addTitles.${role}`)}
      submitLabel={t(`people.submitLabels.${role}`)}
      onSubmit={submitForm}
      isDirty={form.formState.isDirty}
      mutation={{ ...createMutation, isPending: assignment.isPending || createMutation.isPending }}
    >
      <Field label={t("people.role")} hint={t(`people.roleHints.${role}`)}>
        <SegmentedControl
          label={t("people.role")}
          options={ROLES.map((value) => ({ value, label: t(`people.roleOptions.${value}`) }))}
          value={role}
          onChange={(value) => form.setValue("role", value)}
        />
      </Field>
      {role === "resident" && (
        <UnitPickerField
          label={t("fields.unit")}
          error={form.formState.errors.unitId?.message}
          unitLabel={unitLabel}
          onSelect={(unit) => {
            form.setValue("unitId", unit.id, { shouldDirty: true, shouldValidate: true });
            setUnitLabel(unit.label);
          }}
        />
      )}
      <UserFields control={form.control} setsIdentifiers />
      {assignment.vacancySheet}
    </FormScreen>
  );
}
