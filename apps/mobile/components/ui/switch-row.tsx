import { Switch } from "react-native";

import { useThemeColors } from "@/hooks/use-theme";

import { ListRow } from "./list-row";

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps) {
  const colors = useThemeColors();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          accessible
          aria-label={title}
          accessibilityState={{ checked: value }}
          value={value}
          onValueChange={onChange}
          thumbColor={colors["fill-foreground"]}
          trackColor={{ true: colors.accent, false: colors["border-strong"] }}
        />
      }
    />
  );
}
