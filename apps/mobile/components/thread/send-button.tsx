import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useThemeColors } from "@/hooks/use-theme";

import { Icon } from "../ui/icon";
import { Touchable } from "../ui/touchable";

interface SendButtonProps {
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function SendButton({ isBusy, isDisabled, onPress }: SendButtonProps) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <Touchable
      aria-label={t("thread.send")}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      className={`h-[52px] w-[52px] items-center justify-center rounded-full ${isDisabled ? "bg-surface-raised" : "bg-accent"}`}
    >
      {isBusy ? (
        <ActivityIndicator color={colors["accent-foreground"]} aria-hidden />
      ) : (
        <Icon name="send" color={isDisabled ? "foreground-muted" : "accent-foreground"} />
      )}
    </Touchable>
  );
}
