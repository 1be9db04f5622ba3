import type { ColorName } from "@/lib/theme";

import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

const VARIANTS = {
  surface: { className: "bg-surface", color: "foreground" },
  plain: { className: "", color: "foreground-muted" },
  accent: { className: "bg-accent", color: "accent-foreground" },
  success: { className: "bg-success-tint", color: "success" },
} satisfies Record<string, { className: string; color: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "surface",
  isDisabled = false,
}: IconButtonProps) {
  const { className, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full ${className} ${isDisabled ? "opacity-40" : ""}`}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
