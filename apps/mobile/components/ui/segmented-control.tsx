import { View } from "react-native";

import type { SelectionProps } from "./chip-group";
import { Text } from "./text";
import { Touchable } from "./touchable";

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>) {
  return (
    <View role="tablist" aria-label={label} className="flex-row rounded-full bg-surface p-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            containerStyle={{ flex: 1 }}
            className={`min-h-11 grow items-center justify-center rounded-full px-1 ${isSelected ? "bg-accent" : "bg-surface"}`}
          >
            <Text
              variant="label"
              color={isSelected ? "accent-foreground" : "foreground-secondary"}
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
