import { View } from "react-native";

import { Text } from "./text";

const MAX_COUNT = 99;

export function CountBadge({ count, className = "" }: { count: number; className?: string }) {
  if (count === 0) return null;
  return (
    <View
      pointerEvents="none"
      className={`h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1.5 ${className}`}
    >
      <Text variant="tab" color="accent-foreground">
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}
