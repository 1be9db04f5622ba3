import { type ReactNode, useState } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { View } from "react-native";

import { Field, type FieldProps, INPUT_BOX_CLASSES } from "./field";
import { Icon, type IconName } from "./icon";
import { TextInput, type TextInputProps } from "./text-input";

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, "onFocus" | "onBlur"> {
  icon?: IconName;
  /** An icon button at the end of the box. */
  trailing?: ReactNode;
}

export function TextField({ label, error, hint, icon, trailing, ...inputProps }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const focusClass = isFocused ? "border-accent" : "border-border-strong";
  return (
    <Field label={label} error={error} hint={hint}>
      <View className={`${INPUT_BOX_CLASSES} ${error ? "border-danger" : focusClass}`}>
        {icon && <Icon name={icon} size={20} color="foreground-muted" />}
        <TextInput
          aria-label={label}
          className={inputProps.multiline ? "min-h-28" : ""}
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {trailing ? <View className="-mr-2.5">{trailing}</View> : null}
      </View>
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
