import { View } from "react-native";

import { CODE_LENGTH } from "@/lib/validation";

import { Text } from "./text";

/** Shows the digits typed so far, and outlines the next box while `isFocused`. */
export function CodeBoxes({ code, isFocused = true }: { code: string; isFocused?: boolean }) {
  return (
    <View className="flex-row gap-2">
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          className={`h-16 flex-1 items-center justify-center rounded-input bg-surface ${isFocused && index === code.length ? "border-2 border-accent" : "border border-border-strong"}`}
        >
          <Text variant="title">{code[index]}</Text>
        </View>
      ))}
    </View>
  );
}
