import type { PropsWithChildren } from "react";
import { ScrollView, View } from "react-native";

import { useRefreshControl } from "@/hooks/use-refresh-control";

interface ScrollBodyProps extends PropsWithChildren {
  onRefresh?: () => Promise<unknown>;
}

export function ScrollBody({ onRefresh, children }: ScrollBodyProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View className="grow gap-3 px-5 pb-5">{children}</View>
    </ScrollView>
  );
}
