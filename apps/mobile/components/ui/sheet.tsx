import { useIsFocused } from "expo-router";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView, KeyboardController } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useDragToClose } from "@/hooks/use-drag-to-close";
import { useFocusedInputScroll } from "@/hooks/use-focused-input-scroll";
import { TRANSITION_DURATION_MS } from "@/lib/theme";

import { IconButton } from "./icon-button";
import { ModalWindow } from "./modal-window";
import { Text } from "./text";
import { ToastHost } from "./toast-host";

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

function SheetPanel({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { dragGesture, dragStyle } = useDragToClose(onClose);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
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
        {/* An entering animation would overwrite the transform of its own view. */}
        <Animated.View style={[{ flexShrink: 1 }, dragStyle]}>
          <View
            className="shrink rounded-t-sheet border-t border-border bg-background"
            style={{ paddingBottom: insets.bottom }}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="gap-1 px-5 py-2">
                <View className="h-1 w-9 self-center rounded-full bg-border-strong" />
                <View className="flex-row items-center gap-3">
                  <Text variant="heading" role="heading" numberOfLines={3} className="flex-1">
                    {title}
                  </Text>
                  <IconButton icon="close" label={t("common.close")} onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            {children}
          </View>
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet whose children scroll by themselves. It is open for as long as it is mounted. */
export function SheetFrame(props: SheetProps) {
  // A push or an entry request can open another screen, which the sheet must not cover.
  const isFocused = useIsFocused();

  // A tap outside an input usually means "hide the keyboard", and must not discard the text.
  function handleBackdropPress(): void {
    if (KeyboardController.isVisible()) {
      void KeyboardController.dismiss();
    } else {
      props.onClose();
    }
  }

  return (
    <ModalWindow label={props.title} isVisible={isFocused} onClose={props.onClose}>
      <Pressable
        testID="sheet-backdrop"
        accessible={false}
        tabIndex={-1}
        onPress={handleBackdropPress}
        className="absolute inset-0 bg-scrim"
      />
      <SheetPanel {...props} />
    </ModalWindow>
  );
}

/** A bottom sheet as tall as its content. It is open for as long as it is mounted. */
export function Sheet({ children, ...props }: SheetProps) {
  const { scrollViewProps, contentRef } = useFocusedInputScroll();
  return (
    <SheetFrame {...props}>
      <ScrollView
        {...scrollViewProps}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      >
        <View ref={contentRef} className="gap-3 px-5 pb-5">
          {children}
        </View>
      </ScrollView>
    </SheetFrame>
  );
}
