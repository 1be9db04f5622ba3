import type { PropsWithChildren } from "react";
import { Modal, View } from "react-native";
import { SafeAreaProvider, useSafeAreaInsets } from "react-native-safe-area-context";

import { ThemeRoot } from "./theme-root";
import { ToastHost } from "./toast-host";

function SafeContent({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      {children}
      <ToastHost />
    </View>
  );
}

/** Covers whichever screen is open, for as long as it is mounted. */
export function FullScreenModal({
  label,
  onClose,
  children,
}: PropsWithChildren<{ label: string; onClose: () => void }>) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <ThemeRoot>
          <SafeContent>{children}</SafeContent>
        </ThemeRoot>
      </SafeAreaProvider>
    </Modal>
  );
}
