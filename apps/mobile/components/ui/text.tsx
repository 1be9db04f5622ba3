import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { useThemeColors } from "@/hooks/use-theme";
import type { ColorName } from "@/lib/theme";

const VARIANTS = {
  display: {
    className: "font-extrabold text-[40px] leading-[46px]",
    color: "foreground",
    maxScale: 1.2,
  },
  title: {
    className: "font-extrabold text-[28px] leading-[34px]",
    color: "foreground",
    maxScale: 1.4,
  },
  heading: {
    className: "font-extrabold text-[20px] leading-[26px]",
    color: "foreground",
    maxScale: 1.6,
  },
  rowTitle: {
    className: "font-extrabold text-[16px] leading-[22px]",
    color: "foreground",
    maxScale: 2,
  },
  body: {
    className: "font-regular text-[16px] leading-[22px]",
    color: "foreground-secondary",
    maxScale: 2,
  },
  emphasis: {
    className: "font-semibold text-[16px] leading-[22px]",
    color: "foreground",
    maxScale: 2,
  },
  label: {
    className: "font-bold text-[14px] leading-[20px]",
    color: "foreground-secondary",
    maxScale: 2,
  },
  secondary: {
    className: "font-regular text-[14px] leading-[20px]",
    color: "foreground-muted",
    maxScale: 2,
  },
  caption: {
    className: "font-regular text-[12px] leading-[16px]",
    color: "foreground-muted",
    maxScale: 2,
  },
  pill: { className: "font-bold text-[12px] leading-[16px]", color: "foreground", maxScale: 1.5 },
  overline: {
    className: "font-bold text-[12px] uppercase leading-[16px] tracking-[0.6px]",
    color: "foreground-muted",
    maxScale: 2,
  },
  tab: {
    className: "font-bold text-[11px] leading-[14px]",
    color: "foreground-muted",
    maxScale: 1.1,
  },
} satisfies Record<string, { className: string; color: ColorName; maxScale: number }>;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
}

export function Text({ variant = "body", color, className = "", style, ...props }: TextProps) {
  const colors = useThemeColors();
  const preset = VARIANTS[variant];
  return (
    <NativeText
      className={`${preset.className} ${className}`}
      style={[{ color: colors[color ?? preset.color] }, style]}
      maxFontSizeMultiplier={preset.maxScale}
      {...props}
    />
  );
}
