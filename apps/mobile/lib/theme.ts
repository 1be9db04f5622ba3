import tokens from "./tokens.json";

export type ThemeName = keyof typeof tokens;
export type ColorName = keyof typeof tokens.dark;
export type Tone = "success" | "warning" | "danger" | "info" | "accent" | "neutral";

export const THEME_COLORS: Record<ThemeName, Record<ColorName, string>> = tokens;

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  success: { foreground: "success", background: "success-tint" },
  warning: { foreground: "warning", background: "warning-tint" },
  danger: { foreground: "danger", background: "danger-tint" },
  info: { foreground: "info", background: "info-tint" },
  accent: { foreground: "accent-text", background: "accent-tint" },
  neutral: { foreground: "foreground-secondary", background: "surface-raised" },
};

export const TRANSITION_DURATION_MS = 200;

/** Returns the CSS variables that the color classes in tailwind.config.js read. */
export function buildColorVariables(themeName: ThemeName): Record<string, string> {
  return Object.fromEntries(
    Object.entries(THEME_COLORS[themeName]).map(([name, hex]) => {
      const channels = [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16));
      return [`--color-${name}`, channels.join(" ")];
    }),
  );
}
