import type { PropsWithChildren } from "react";
import { Modal } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ThemeRoot } from "./theme-root";

export interface ModalWindowProps extends PropsWithChildren {
  label: string;
  isVisible?: boolean;
  /** Called for Android's back button. */
  onClose: () => void;
}

/** A transparent window over the app, with its own gesture root, safe area and color variables. */
export function ModalWindow({ label, isVisible = true, onClose, children }: ModalWindowProps) {
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        {/* A tab's screen has a bottom inset of 0, but this window also covers the tab bar. */}
        <SafeAreaProvider>
          <ThemeRoot>{children}</ThemeRoot>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
