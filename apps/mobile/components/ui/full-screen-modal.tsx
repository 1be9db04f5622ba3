import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ModalWindow, type ModalWindowProps } from "./modal-window";
import { ToastHost } from "./toast-host";

function SafeContent({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View className="flex-1">
        {children}
        <ToastHost />
      </View>
    </View>
  );
}

/** Covers whichever screen is open, for as long as it is mounted. */
export function FullScreenModal({ children, ...props }: ModalWindowProps) {
  return (
    <ModalWindow {...props}>
      <SafeContent>{children}</SafeContent>
    </ModalWindow>
  );
}
