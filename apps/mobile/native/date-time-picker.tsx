import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { useThemeName } from "@/hooks/use-theme";
import type { DateTimePickerProps } from "@/lib/device-services";

function IosPicker({ title, mode, value, timeZone, onConfirm, onDismiss }: DateTimePickerProps) {
  const { t } = useTranslation();
  const themeName = useThemeName();
  const [draftValue, setDraftValue] = useState(value);
  return (
    <Sheet title={title} onClose={onDismiss}>
      <NativeDateTimePicker
        mode={mode}
        display="spinner"
        value={draftValue}
        timeZoneName={timeZone}
        themeVariant={themeName}
        onValueChange={(_event, date) => setDraftValue(date)}
        style={{ alignSelf: "center" }}
      />
      <Button label={t("common.done")} onPress={() => onConfirm(draftValue)} />
    </Sheet>
  );
}

/** Android has no combined dialog, so `datetime` asks for the date and then for the time. */
function AndroidPicker({ mode, value, timeZone, onConfirm, onDismiss }: DateTimePickerProps) {
  const [pickedDate, setPickedDate] = useState<Date | null>(null);
  const step = mode === "time" || pickedDate ? "time" : "date";

  const openDialog = useEffectEvent(() => {
    const isLastStep = mode !== "datetime" || step === "time";
    DateTimePickerAndroid.open({
      mode: step,
      value: pickedDate ?? value,
      timeZoneName: timeZone,
      is24Hour: true,
      onValueChange: (_event, date) => (isLastStep ? onConfirm(date) : setPickedDate(date)),
      onDismiss,
      // A picker that stayed mounted without its dialog could not be opened again.
      onError: () => onDismiss(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(step);
  }, [step]);

  return null;
}

export const DateTimePicker = Platform.OS === "android" ? AndroidPicker : IosPicker;
