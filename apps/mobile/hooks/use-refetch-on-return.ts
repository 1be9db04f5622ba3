import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

/** Refetches a summary whenever the user comes back to its tab, which stays mounted. */
export function useRefetchOnReturn(refetch: () => Promise<unknown>): void {
  const hasBeenFocused = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocused.current) void refetch();
      hasBeenFocused.current = true;
    }, [refetch]),
  );
}
