import { Controller, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/ui/card";
import { ChipGroup } from "@/components/ui/chip-group";
import { Field } from "@/components/ui/field";
import { IconButton } from "@/components/ui/icon-button";
import { IllustratedChoices } from "@/components/ui/illustrated-choices";
import { ListRow } from "@/components/ui/list-row";
import { SectionTitle } from "@/components/ui/section-title";
import { SwitchRow } from "@/components/ui/switch-row";
import { FormTextField } from "@/components/ui/text-field";
import { useEstateTime } from "@/hooks/use-estate-time";
import { presentToast } from "@/stores/toast-store";

import { AMENITY_ILLUSTRATIONS, type AmenityFieldProps } from "./amenity-form";
import { DateButton } from "./date-button";
import { OpeningHoursField } from "./opening-hours-field";
import { formatLongDate, formatSlotDuration } from "./schedule";

const SLOT_DURATIONS_MINUTES = [30, 60, 90, 120, 180, 240, 360, 720];
const COUNT_FIELD_NAMES = ["slotCapacity", "maxAdvanceDays", "maxUpcomingBookings"] as const;

function IllustrationField({ control }: AmenityFieldProps) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: "illustration" }).field;
  const label = t("amenities.form.illustration");
  const options = AMENITY_ILLUSTRATIONS.map((illustration) => ({
    value: illustration,
    label: t(`amenities.illustrations.${illustration}`),
    illustration,
  }));
  return (
    <Field label={label}>
      <IllustratedChoices
        label={label}
        options={options}
        columnCount={3}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

function SlotDurationField({ control }: AmenityFieldProps) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: "slotMinutes" }).field;
  const label = t("amenities.form.slotMinutes");
  const options = SLOT_DURATIONS_MINUTES.map((minuteCount) => ({
    value: String(minuteCount),
    label: formatSlotDuration(minuteCount),
  }));
  return (
    <Field label={label}>
      <ChipGroup
        label={label}
        options={options}
        value={String(value)}
        onChange={(option) => onChange(Number(option))}
      />
    </Field>
  );
}

function ClosedDatesField({ control }: AmenityFieldProps) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const { value: dates, onChange } = useController({ control, name: "closedDates" }).field;

  function addDate(date: string): void {
    if (estateTime.getDayOffset(date) < 0) {
      presentToast({ tone: "danger", message: t("amenities.form.pastDate") });
    } else {
      onChange([...new Set([...dates, date])].sort());
    }
  }

  return (
    <>
      {dates.length > 0 && (
        <RowGroup>
          {dates.map((date) => (
            <ListRow
              key={date}
              title={formatLongDate(date, estateTime)}
              trailing={
                <IconButton
                  icon="close"
                  variant="plain"
                  label={t("amenities.form.removeClosedDate", {
                    date: estateTime.formatDate(date),
                  })}
                  onPress={() => onChange(dates.filter((item) => item !== date))}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      <DateButton
        label={t("amenities.form.addClosedDate")}
        initialDate={estateTime.getNow()}
        onSelect={addDate}
      />
    </>
  );
}

export function AmenityFormFields({ control }: AmenityFieldProps) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField control={control} name="name" label={t("amenities.form.name")} />
      <IllustrationField control={control} />
      <FormTextField
        control={control}
        name="description"
        label={t("amenities.form.description")}
        multiline
      />
      <SectionTitle title={t("amenities.form.openingHours")} />
      <OpeningHoursField control={control} />
      <SectionTitle title={t("amenities.form.closedDates")} />
      <ClosedDatesField control={control} />
      <SectionTitle title={t("amenities.form.bookingRules")} />
      <SlotDurationField control={control} />
      {COUNT_FIELD_NAMES.map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`amenities.form.${name}`)}
          inputMode="numeric"
        />
      ))}
      <RowGroup>
        <Controller
          control={control}
          name="isBookable"
          render={({ field }) => (
            <SwitchRow
              title={t("amenities.form.isBookable")}
              subtitle={t("amenities.form.isBookableHint")}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
    </>
  );
}
