import type { PropsWithChildren } from "react";
import { ScrollView, View } from "react-native";

import { useFocusedInputScroll } from "@/hooks/use-focused-input-scroll";
import { useRefreshControl } from "@/hooks/use-refresh-control";

interface ScrollBodyProps extends PropsWithChildren {
  onRefresh?: () => Promise<unknown>;
}

export function ScrollBody({ onRefresh, children }: ScrollBodyProps) {
  const { scrollViewProps, contentRef } = useFocusedInputScroll();
  return (
    <ScrollView
      {...scrollViewProps}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View ref={contentRef} className="grow gap-3 px-5 pb-5">
        {children}
      </View>
    </ScrollView>
  );
}
