import { useState } from "react";
import { TextInput, View } from "react-native";

import { CODE_LENGTH } from "@/lib/validation";

import { CodeBoxes } from "./code-boxes";
import { Field, type FieldProps } from "./field";

interface CodeInputProps extends FieldProps {
  code: string;
  onChange: (code: string) => void;
  autoFocus?: boolean;
}

export function CodeInput({ code, onChange, autoFocus, ...fieldProps }: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field {...fieldProps}>
      <View>
        <View aria-hidden>
          <CodeBoxes code={code} isFocused={isFocused} />
        </View>
        {/* One input covers the boxes, so paste and autofill work. iOS ignores taps at opacity 0. */}
        <TextInput
          aria-label={fieldProps.label}
          value={code}
          onChangeText={(text) => onChange(text.replace(/\D/g, "").slice(0, CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus={autoFocus}
          caretHidden
          className="absolute inset-0 text-transparent opacity-[0.02]"
        />
      </View>
    </Field>
  );
}
