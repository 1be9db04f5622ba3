import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { playKeyFeedback } from "@/lib/haptics";

import { useIsCompactScreen } from "./use-is-compact-screen";

const DIGIT_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];

interface KeypadButtonProps extends PropsWithChildren {
  label: string;
  className?: string;
  isDisabled?: boolean;
  onPress: () => void;
}

function KeypadButton({
  label,
  className = "",
  isDisabled = false,
  onPress,
  children,
}: KeypadButtonProps) {
  const isCompact = useIsCompactScreen();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => {
        playKeyFeedback();
        onPress();
      }}
      className={`w-[76px] items-center justify-center rounded-full ${isCompact ? "h-14" : "h-[76px]"} ${isDisabled ? "opacity-40" : ""} ${className}`}
    >
      {children}
    </Touchable>
  );
}

interface KeypadProps {
  /** Disables the digits. Scanning stays available. */
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onScan: () => void;
}

export function Keypad({ isDisabled, onDigit, onDelete, onScan }: KeypadProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();

  function renderDigit(digit: string) {
    return (
      <KeypadButton
        key={digit}
        label={digit}
        className="bg-surface-raised"
        isDisabled={isDisabled}
        onPress={() => onDigit(digit)}
      >
        <Text variant="title">{digit}</Text>
      </KeypadButton>
    );
  }

  return (
    <View className={`items-center ${isCompact ? "gap-2" : "gap-3 py-1"}`}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} className="flex-row gap-7">
          {digits.map(renderDigit)}
        </View>
      ))}
      <View className="flex-row gap-7">
        <KeypadButton label={t("gate.scan")} className="bg-accent" onPress={onScan}>
          <Icon name="qr-code-scanner" size={32} color="accent-foreground" />
        </KeypadButton>
        {renderDigit("0")}
        <KeypadButton label={t("gate.deleteDigit")} isDisabled={isDisabled} onPress={onDelete}>
          <Icon name="backspace" />
        </KeypadButton>
      </View>
    </View>
  );
}
