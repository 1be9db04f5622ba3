import type { ReactNode } from "react";
import { View } from "react-native";

import { useIsLargeText } from "@/hooks/use-is-large-text";

import { Text } from "./text";

const LAYOUTS = {
  sideBySide: {
    row: "flex-row items-center gap-4",
    label: "max-w-[50%]",
    value: "flex-1 items-end",
    text: "text-right",
  },
  stacked: { row: "", label: "", value: "items-start", text: "" },
};

export function DetailRow({ label, value }: { label: string; value: ReactNode }) {
  const classes = useIsLargeText() ? LAYOUTS.stacked : LAYOUTS.sideBySide;
  return (
    <View className={classes.row}>
      <Text variant="secondary" className={classes.label}>
        {label}
      </Text>
      <View className={classes.value}>
        {typeof value === "string" ? (
          <Text variant="rowTitle" className={`self-stretch ${classes.text}`}>
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
    </View>
  );
}
