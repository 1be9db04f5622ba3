import { tz } from "@date-fns/tz";
import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import { useState } from "react";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import type { DateTimePickerProps } from "@/lib/device-services";

const PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm", datetime: "yyyy-MM-dd HH:mm" };

export function FakeDateTimePicker({
  title,
  mode,
  value,
  timeZone,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const options = { in: tz(timeZone) };
  const [text, setText] = useState(format(value, PATTERNS[mode], options));
  const parsedValue = parse(text, PATTERNS[mode], value, options);
  return (
    <Sheet title={title} onClose={onDismiss}>
      <TextField label="Picker value" hint={PATTERNS[mode]} value={text} onChangeText={setText} />
      <Button
        label="Done"
        isDisabled={!isValid(parsedValue)}
        onPress={() => onConfirm(new Date(parsedValue.getTime()))}
      />
    </Sheet>
  );
}
