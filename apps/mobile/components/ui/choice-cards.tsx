import { View } from "react-native";

import type { Option, SelectionProps } from "./chip-group";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ChoiceCardsProps<Value extends string> extends SelectionProps<Value> {
  options: readonly (Option<Value> & { description: string })[];
}

export function ChoiceCards<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceCardsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row gap-3">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            containerStyle={{ flex: 1 }}
            className={`grow flex-row items-center gap-1 rounded-card border-2 bg-surface p-3.5 ${isSelected ? "border-accent" : "border-surface"}`}
          >
            <View className="flex-1">
              <Text variant="rowTitle">{option.label}</Text>
              <Text variant="secondary">{option.description}</Text>
            </View>
            <Icon
              name={isSelected ? "check-circle" : "radio-button-unchecked"}
              color={isSelected ? "accent-text" : "border-strong"}
            />
          </Touchable>
        );
      })}
    </View>
  );
}
