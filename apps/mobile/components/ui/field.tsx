import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

export const INPUT_BOX_CLASSES =
  "min-h-control flex-row items-center gap-2.5 rounded-input border bg-surface px-3.5";

export function FieldError({ message }: { message: string | undefined }) {
  return message ? (
    <Text variant="secondary" color="danger" role="alert">
      {message}
    </Text>
  ) : null;
}

export function Field({ label, error, hint, children }: PropsWithChildren<FieldProps>) {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

interface PickerFieldProps extends FieldProps {
  icon: IconName;
  valueText: string;
  /** A date or a time has none, because two of them share a line. */
  hasChevron?: boolean;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({
  icon,
  valueText,
  hasChevron = true,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText}`}
        onPress={onPress}
        className={`${INPUT_BOX_CLASSES} ${fieldProps.error ? "border-danger" : "border-border-strong"}`}
      >
        <Icon name={icon} size={20} color="foreground-muted" />
        <Text variant="emphasis" className="flex-1 py-1">
          {valueText}
        </Text>
        {hasChevron && <Icon name="expand-more" size={20} color="foreground-muted" />}
      </Touchable>
    </Field>
  );
}
