import { View } from "react-native";

import { useIsLargeText } from "@/hooks/use-is-large-text";

import type { Option, SelectionProps } from "./chip-group";
import { Icon } from "./icon";
import { RadioCard } from "./radio-card";
import { Text } from "./text";

interface ChoiceCardsProps<Value extends string> extends SelectionProps<Value> {
  options: readonly (Option<Value> & { description: string })[];
}

export function ChoiceCards<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceCardsProps<Value>) {
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} className={`gap-3 ${isLargeText ? "" : "flex-row"}`}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioCard
            key={option.value}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            containerStyle={isLargeText ? undefined : { flex: 1 }}
            className="flex-row items-center gap-1 p-3.5"
          >
            <View className="flex-1">
              <Text variant="rowTitle">{option.label}</Text>
              <Text variant="secondary">{option.description}</Text>
            </View>
            <Icon
              name={isSelected ? "check-circle" : "radio-button-unchecked"}
              color={isSelected ? "accent-text" : "border-strong"}
            />
          </RadioCard>
        );
      })}
    </View>
  );
}
