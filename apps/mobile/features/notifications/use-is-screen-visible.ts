import { focusManager } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";

function subscribeToForeground(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

/** Returns true while the calling screen is on top and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isScreenFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(subscribeToForeground, () =>
    focusManager.isFocused(),
  );
  return isScreenFocused && isInForeground;
}
