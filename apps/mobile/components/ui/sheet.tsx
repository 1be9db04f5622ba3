import { useIsFocused } from "expo-router";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TRANSITION_DURATION_MS } from "@/lib/theme";

import { IconButton } from "./icon-button";
import { Text } from "./text";
import { ThemeRoot } from "./theme-root";
import { ToastHost } from "./toast-host";

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** A bottom sheet whose children scroll by themselves. It is open for as long as it is mounted. */
export function SheetFrame({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <Modal
      // A push or an entry request can open another screen, which the sheet must not cover.
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeRoot>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-scrim"
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={{ flex: 1, paddingTop: insets.top }}
        >
          <View pointerEvents="box-none" className="min-h-24 flex-1">
            <ToastHost />
          </View>
          <Animated.View
            entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
            style={{ flexShrink: 1 }}
          >
            <View
              className="shrink rounded-t-sheet border-t border-border bg-background"
              style={{ paddingBottom: insets.bottom }}
            >
              <View className="flex-row items-center gap-3 px-5 pb-2 pt-4">
                <Text variant="heading" role="heading" className="flex-1">
                  {title}
                </Text>
                <IconButton icon="close" label={t("common.close")} onPress={onClose} />
              </View>
              {children}
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
      </ThemeRoot>
    </Modal>
  );
}

/** A bottom sheet as tall as its content. It is open for as long as it is mounted. */
export function Sheet({ children, ...props }: SheetProps) {
  return (
    <SheetFrame {...props}>
      <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
        <View className="gap-3 px-5 pb-5">{children}</View>
      </ScrollView>
    </SheetFrame>
  );
}
