import { useDeviceServices } from "@/hooks/use-device-services";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { DateTimePickerProps } from "@/lib/device-services";

import { type FieldProps, PickerField } from "./ui/field";

interface DateTimeFieldProps extends FieldProps, Pick<DateTimePickerProps, "mode" | "value"> {
  onChange: (value: Date) => void;
}

/** Shows and picks `value` in the estate's time zone. */
export function DateTimeField({ mode, value, onChange, ...fieldProps }: DateTimeFieldProps) {
  const { DateTimePicker } = useDeviceServices();
  const estateTime = useEstateTime();
  const picker = useDisclosure();
  const valueTexts = {
    date: estateTime.formatDay(value),
    time: estateTime.formatTime(value),
    datetime: estateTime.formatDateTime(value),
  };

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={mode === "date" ? "event" : "schedule"}
        valueText={valueTexts[mode]}
        hasChevron={false}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DateTimePicker
          title={fieldProps.label}
          mode={mode}
          value={value}
          timeZone={estateTime.timeZone}
          onDismiss={picker.close}
          onConfirm={(pickedValue) => {
            picker.close();
            onChange(pickedValue);
          }}
        />
      )}
    </>
  );
}
