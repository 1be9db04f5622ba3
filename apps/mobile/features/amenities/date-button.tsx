import { Button } from "@/components/ui/button";
import { useDeviceServices } from "@/hooks/use-device-services";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { TimeValue } from "@/lib/estate-time";

interface DateButtonProps {
  label: string;
  pickerTitle?: string;
  initialDate: TimeValue;
  /** Receives a `YYYY-MM-DD` date in the estate. */
  onSelect: (date: string) => void;
}

export function DateButton({ label, pickerTitle = label, initialDate, onSelect }: DateButtonProps) {
  const { DateTimePicker } = useDeviceServices();
  const estateTime = useEstateTime();
  const picker = useDisclosure();
  return (
    <>
      <Button label={label} icon="event" variant="secondary" size="small" onPress={picker.open} />
      {picker.isOpen && (
        <DateTimePicker
          title={pickerTitle}
          mode="date"
          value={estateTime.toZonedDate(initialDate)}
          timeZone={estateTime.timeZone}
          onDismiss={picker.close}
          onConfirm={(date) => {
            picker.close();
            onSelect(estateTime.toIsoDate(date));
          }}
        />
      )}
    </>
  );
}
