import { useIsFocused } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { OfflineBanner } from "./offline-banner";
import { ToastHost } from "./ui/toast-host";

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Defaults to the offline banner. A screen that works offline passes its own, or null. */
  banner?: ReactNode;
  /** Controls that stay above the scrolling content. */
  toolbar?: ReactNode;
  /** Actions that stay below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  backgroundClassName?: string;
}

/** The frame of every screen. Its child is a `ScrollBody`, `QueryBody` or `PagedList`. */
export function Screen({
  header,
  banner = <OfflineBanner />,
  toolbar,
  footer,
  backgroundClassName = "bg-background",
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View className={`flex-1 ${backgroundClassName}`}>
      {/* The keyboard covers the bottom inset, so the two paddings must not add up. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={isFocused}
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1 }}
      >
        <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
          {header}
          {banner}
          {toolbar ? <Toolbar>{toolbar}</Toolbar> : null}
          <View className="flex-1">
            {children}
            {isFocused && <ToastHost />}
          </View>
          {footer ? <View className="gap-1 px-5 pb-4 pt-3">{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

export function Toolbar({ children }: PropsWithChildren) {
  return <View className="gap-3 px-5 pb-3">{children}</View>;
}
