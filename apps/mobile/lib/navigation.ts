import { router } from "expo-router";

/** Closes the current screen. One opened by a deep link has no history, so it goes home. */
export function closeScreen(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}
