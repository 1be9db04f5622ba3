import { ScrollView, View } from "react-native";

import { Text } from "./text";
import { Touchable } from "./touchable";

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

export interface SelectionProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: NoInfer<Value>) => void;
}

function Chips<Value extends string>({ options, value, onChange }: SelectionProps<Value>) {
  return options.map((option) => {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={option.value}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(option.value)}
        className={`min-h-11 justify-center rounded-full px-4 ${isSelected ? "bg-accent" : "bg-surface-raised"}`}
      >
        <Text variant="label" color={isSelected ? "accent-foreground" : "foreground"}>
          {option.label}
        </Text>
      </Touchable>
    );
  });
}

/** Chips that wrap, for a choice in a form. */
export function ChipGroup<Value extends string>(props: SelectionProps<Value>) {
  return (
    <View role="radiogroup" aria-label={props.label} className="flex-row flex-wrap gap-2">
      <Chips {...props} />
    </View>
  );
}

/** One line of chips that scrolls to the screen's edges, for a filter above a list. */
export function FilterChips<Value extends string>(props: SelectionProps<Value>) {
  return (
    <View className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="radiogroup" aria-label={props.label} className="flex-row gap-2 px-5">
          <Chips {...props} />
        </View>
      </ScrollView>
    </View>
  );
}
