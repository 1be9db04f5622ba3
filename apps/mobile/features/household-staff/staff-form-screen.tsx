import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { Controller, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DateTimeField } from "@/components/date-time-field";
import { FormScreen } from "@/components/form-screen";
import { Banner } from "@/components/ui/banner";
import { ChipGroup } from "@/components/ui/chip-group";
import { Field } from "@/components/ui/field";
import { NAME_FIELD } from "@/components/ui/field-presets";
import { FormTextField } from "@/components/ui/text-field";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useRecordId } from "@/hooks/use-record-id";
import { createFieldErrorHandler } from "@/lib/form-errors";

import { useCacheStaff, useRegisterStaffMutation } from "./queries";
import {
  buildDefaultValues,
  buildStaffRequest,
  type StaffFormValues,
  staffSchema,
} from "./staff-form";
import { WeekdayField } from "./weekday-field";

export function StaffFormScreen() {
  const { t } = useTranslation();
  const staffId = useRecordId();
  const estateTime = useEstateTime();
  const cacheStaff = useCacheStaff();
  const form = useForm<StaffFormValues>({
    resolver: zodResolver(staffSchema),
    defaultValues: buildDefaultValues(estateTime),
  });
  const [startTime, endTime] = useWatch({ control: form.control, name: ["startTime", "endTime"] });
  const endsNextDay = estateTime.formatTime(endTime) <= estateTime.formatTime(startTime);
  const registerMutation = useRegisterStaffMutation({
    onSuccess: (staff) => {
      cacheStaff(staff);
      router.replace(`/household-staff/${staff.id}`);
    },
    handleError: createFieldErrorHandler(form),
  });
  const occupationOptions = staffSchema.shape.occupation.options.map((value) => ({
    value,
    label: t(`householdStaff.occupations.${value}`),
  }));

  function renderPicker(name: "startTime" | "endTime" | "endDate", label: string, hint?: string) {
    return (
      <Controller
        control={form.control}
        name={name}
        render={({ field, fieldState }) => (
          <DateTimeField
            mode={name === "endDate" ? "date" : "time"}
            label={label}
            hint={hint}
            error={fieldState.error?.message}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    );
  }

  return (
    <FormScreen
      title={t("householdStaff.formTitle")}
      submitLabel={t("householdStaff.submit")}
      onSubmit={form.handleSubmit((values) =>
        registerMutation.mutate(buildStaffRequest(staffId, values, estateTime)),
      )}
      isDirty={form.formState.isDirty}
      mutation={registerMutation}
    >
      <FormTextField
        {...NAME_FIELD}
        control={form.control}
        name="name"
        label={t("fields.fullName")}
      />
      <Field label={t("householdStaff.occupation")}>
        <Controller
          control={form.control}
          name="occupation"
          render={({ field }) => (
            <ChipGroup
              label={t("householdStaff.occupation")}
              options={occupationOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      <Controller
        control={form.control}
        name="weekdays"
        render={({ field, fieldState }) => (
          <WeekdayField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <View className="flex-row gap-3">
        <View className="flex-1">{renderPicker("startTime", t("time.from"))}</View>
        <View className="flex-1">
          {renderPicker(
            "endTime",
            t("time.until"),
            endsNextDay ? t("householdStaff.nextDay") : undefined,
          )}
        </View>
      </View>
      {renderPicker("endDate", t("householdStaff.endDate"), t("householdStaff.endDateHint"))}
      <Banner tone="info" icon="info-outline" message={t("householdStaff.approvalHint")} />
    </FormScreen>
  );
}
