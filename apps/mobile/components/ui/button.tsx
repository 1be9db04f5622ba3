import { Children, type PropsWithChildren } from "react";
import { ActivityIndicator, View } from "react-native";

import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useThemeColors } from "@/hooks/use-theme";
import type { ColorName } from "@/lib/theme";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

const VARIANTS = {
  primary: { className: "bg-accent", color: "accent-foreground" },
  secondary: { className: "bg-surface-raised", color: "foreground" },
  success: { className: "bg-success-fill", color: "fill-foreground" },
  danger: { className: "bg-danger-fill", color: "fill-foreground" },
  link: { className: "", color: "accent-text" },
  dangerLink: { className: "", color: "danger" },
  onSuccessFill: { className: "bg-fill-foreground", color: "success-fill" },
  onDangerFill: { className: "bg-fill-foreground", color: "danger-fill" },
  linkOnFill: { className: "", color: "fill-foreground" },
} satisfies Record<string, { className: string; color: ColorName }>;

const SIZE_CLASSES = {
  small: "min-h-11 px-4",
  medium: "min-h-control px-5",
  large: "min-h-16 px-5",
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZE_CLASSES;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers where several buttons share one label. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "medium",
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
}: ButtonProps) {
  const colors = useThemeColors();
  const { className, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-full py-2 ${SIZE_CLASSES[size]} ${className} ${isDisabled ? "opacity-50" : ""}`}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={size === "large" ? "heading" : "rowTitle"}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Lays out buttons side by side at equal widths, or stacks them for large text. */
export function ButtonRow({ children }: PropsWithChildren) {
  if (useIsLargeText()) return <View className="gap-2">{children}</View>;
  return (
    <View className="flex-row gap-3">
      {Children.map(children, (child) => child && <View className="flex-1">{child}</View>)}
    </View>
  );
}
