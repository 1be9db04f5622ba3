import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

export function DetailRow({ label, value }: { label: string; value: ReactNode }) {
  return (
    <View className="flex-row items-center justify-between gap-4">
      <Text variant="secondary" className="max-w-[50%]">
        {label}
      </Text>
      {typeof value === "string" ? (
        <Text variant="rowTitle" className="flex-1 text-right">
          {value}
        </Text>
      ) : (
        <View className="flex-1 items-end">{value}</View>
      )}
    </View>
  );
}
