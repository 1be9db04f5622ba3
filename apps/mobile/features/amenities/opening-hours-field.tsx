import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { FieldError } from "@/components/ui/field";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useDeviceServices } from "@/hooks/use-device-services";
import { useDisclosure } from "@/hooks/use-disclosure";

import type { AmenityFieldProps, DayValues } from "./amenity-form";
import { formatMinuteOfDay, formatWeekday, MINUTES_PER_DAY } from "./schedule";

interface TimeButtonProps {
  label: string;
  minute: number;
  onChange: (minute: number) => void;
}

function TimeButton({ label, minute, onChange }: TimeButtonProps) {
  const { DateTimePicker } = useDeviceServices();
  const picker = useDisclosure();
  return (
    <>
      <Button
        label={formatMinuteOfDay(minute)}
        accessibilityLabel={`${label}: ${formatMinuteOfDay(minute)}`}
        variant="secondary"
        size="small"
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DateTimePicker
          title={label}
          mode="time"
          // A weekly time has no date, and in UTC every minute exists on any date.
          value={new Date(Date.UTC(2000, 0, 1, 0, minute))}
          timeZone="UTC"
          onDismiss={picker.close}
          onConfirm={(time) => {
            picker.close();
            onChange(time.getUTCHours() * 60 + time.getUTCMinutes());
          }}
        />
      )}
    </>
  );
}

function DayRow({ day, onChange }: { day: DayValues; onChange: (day: DayValues) => void }) {
  const { t } = useTranslation();
  const weekday = formatWeekday(day.weekday);
  return (
    <View className="flex-row flex-wrap items-center gap-2 px-4 py-2">
      <Touchable
        role="checkbox"
        aria-label={weekday}
        aria-checked={day.isOpen}
        onPress={() => onChange({ ...day, isOpen: !day.isOpen })}
        containerStyle={{ flexGrow: 1 }}
        className="min-h-11 flex-row items-center gap-2"
      >
        <Icon
          name={day.isOpen ? "check-box" : "check-box-outline-blank"}
          color={day.isOpen ? "accent-text" : "border-strong"}
        />
        <Text variant="rowTitle">{formatWeekday(day.weekday, "EEE")}</Text>
      </Touchable>
      {day.isOpen ? (
        <View className="flex-row items-center gap-1">
          <TimeButton
            label={t("amenities.form.opens", { weekday })}
            minute={day.openingMinute}
            onChange={(openingMinute) => onChange({ ...day, openingMinute })}
          />
          <Icon name="arrow-forward" size={16} color="foreground-muted" />
          <TimeButton
            label={t("amenities.form.closes", { weekday })}
            minute={day.closingMinute}
            // As a closing time, 00:00 is the end of the day.
            onChange={(minute) => onChange({ ...day, closingMinute: minute || MINUTES_PER_DAY })}
          />
        </View>
      ) : (
        <Text variant="secondary">{t("amenities.closed")}</Text>
      )}
    </View>
  );
}

export function OpeningHoursField({ control }: AmenityFieldProps) {
  const { t } = useTranslation();
  const {
    field: { value: days, onChange },
    fieldState,
  } = useController({ control, name: "days" });
  const [firstDay, ...laterDays] = days.filter((day) => day.isOpen);
  const hasDifferentHours = laterDays.some(
    (day) =>
      day.openingMinute !== firstDay?.openingMinute || day.closingMinute !== firstDay.closingMinute,
  );

  function replaceDay(changedDay: DayValues): void {
    onChange(days.map((day) => (day.weekday === changedDay.weekday ? changedDay : day)));
  }

  function copyHours({ openingMinute, closingMinute }: DayValues): void {
    onChange(days.map((day) => ({ ...day, openingMinute, closingMinute })));
  }

  return (
    <>
      <FieldError message={fieldState.error?.message} />
      <RowGroup>
        {days.map((day) => (
          <DayRow key={day.weekday} day={day} onChange={replaceDay} />
        ))}
      </RowGroup>
      {firstDay && hasDifferentHours && (
        <Button
          label={t("amenities.form.copyHours", { weekday: formatWeekday(firstDay.weekday) })}
          variant="link"
          size="small"
          onPress={() => copyHours(firstDay)}
        />
      )}
    </>
  );
}
