import { View } from "react-native";

import type { IllustrationName } from "@/lib/illustrations";

import type { Option, SelectionProps } from "./chip-group";
import { Icon } from "./icon";
import { Illustration } from "./illustration";
import { RadioCard } from "./radio-card";
import { Text } from "./text";

interface IllustratedChoicesProps<Value extends string> extends SelectionProps<Value> {
  options: readonly (Option<Value> & { illustration: IllustrationName })[];
  columnCount: number;
}

/** A grid of tiles for a choice in a form. */
export function IllustratedChoices<Value extends string>(props: IllustratedChoicesProps<Value>) {
  return (
    <View role="radiogroup" aria-label={props.label} className="-m-1 flex-row flex-wrap">
      {props.options.map(({ value, label, illustration }) => (
        <RadioCard
          key={value}
          isSelected={value === props.value}
          onPress={() => props.onChange(value)}
          containerStyle={{ width: `${Math.floor(1000 / props.columnCount) / 10}%`, padding: 4 }}
          className="items-center gap-1 py-3"
        >
          <Illustration name={illustration} size={44} />
          <Text variant="pill" maxFontSizeMultiplier={1.2} className="text-center">
            {label}
          </Text>
          {value === props.value && (
            <View className="absolute right-0.5 top-0.5 rounded-full bg-surface">
              <Icon name="check-circle" size={20} color="accent-text" />
            </View>
          )}
        </RadioCard>
      ))}
    </View>
  );
}
