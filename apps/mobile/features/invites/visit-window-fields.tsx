import { useState } from "react";
import { type UseFormReturn, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DateTimeField } from "@/components/date-time-field";
import { ChipGroup } from "@/components/ui/chip-group";
import { Field, FieldError } from "@/components/ui/field";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useIsLargeText } from "@/hooks/use-is-large-text";

import { buildPresetWindow, type InviteFormValues, type VisitWindow } from "./invite-form";

const PRESETS = ["nextHours", "tomorrow", "custom"] as const;
type Preset = (typeof PRESETS)[number];

export function VisitWindowFields({ form }: { form: UseFormReturn<InviteFormValues> }) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const isLargeText = useIsLargeText();
  const columnClassName = isLargeText ? "" : "flex-1";
  const [preset, setPreset] = useState<Preset>("nextHours");
  const [validFrom, validTo] = useWatch({ control: form.control, name: ["validFrom", "validTo"] });
  const { errors } = useFormState({ control: form.control });

  function setWindow(nextPreset: Preset, visitWindow: VisitWindow): void {
    setPreset(nextPreset);
    form.setValue("validFrom", visitWindow.validFrom);
    form.setValue("validTo", visitWindow.validTo);
    form.clearErrors(["validFrom", "validTo"]);
  }

  function selectPreset(value: Preset): void {
    setWindow(
      value,
      value === "custom" ? { validFrom, validTo } : buildPresetWindow(value, estateTime),
    );
  }

  function moveWindow(start: Date): void {
    const durationMs = validTo.getTime() - validFrom.getTime();
    setWindow("custom", { validFrom: start, validTo: new Date(start.getTime() + durationMs) });
  }

  return (
    <>
      <Field
        label={t("invites.when")}
        hint={preset === "custom" ? t("invites.customWindowHint") : undefined}
      >
        <ChipGroup
          label={t("invites.when")}
          options={PRESETS.map((value) => ({ value, label: t(`invites.presets.${value}`) }))}
          value={preset}
          onChange={selectPreset}
        />
      </Field>
      <View className={`gap-3 ${isLargeText ? "" : "flex-row"}`}>
        <View className={columnClassName}>
          <DateTimeField
            label={t("time.from")}
            mode="datetime"
            value={validFrom}
            onChange={moveWindow}
          />
        </View>
        <View className={columnClassName}>
          <DateTimeField
            label={t("time.until")}
            mode="datetime"
            value={validTo}
            onChange={(end) => setWindow("custom", { validFrom, validTo: end })}
          />
        </View>
      </View>
      <FieldError message={errors.validFrom?.message ?? errors.validTo?.message} />
    </>
  );
}
