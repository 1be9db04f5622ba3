import type { Ref } from "react";
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";

import { useThemeColors, useThemeName } from "@/hooks/use-theme";

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** An input in the theme's font and colors, without a box. */
export function TextInput({ className = "", ...props }: TextInputProps) {
  const colors = useThemeColors();
  return (
    <NativeTextInput
      className={`min-w-0 flex-1 py-3 font-semibold text-[16px] text-foreground ${className}`}
      placeholderTextColor={colors["foreground-muted"]}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      // iOS takes its cursor color from this prop. Android would draw an opaque highlight.
      selectionColor={Platform.select({ ios: colors.accent })}
      keyboardAppearance={useThemeName()}
      maxFontSizeMultiplier={2}
      {...props}
    />
  );
}
