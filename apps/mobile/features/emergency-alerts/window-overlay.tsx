import type { PropsWithChildren } from "react";
import { Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import { ThemeRoot } from "@/components/ui/theme-root";

/** Covers the whole app, open sheets included. Android's back button does not close it. */
export function WindowOverlay({ label, children }: PropsWithChildren<{ label: string }>) {
  const content = <ThemeRoot>{children}</ThemeRoot>;
  // iOS does not present a Modal while another one is open.
  if (Platform.OS === "ios") {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>
    );
  }
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={label}>
      {content}
    </Modal>
  );
}
