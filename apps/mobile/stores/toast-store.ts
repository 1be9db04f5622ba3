import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

const DURATIONS_MS = { success: 3000, danger: 10_000 };

export interface Toast {
  tone: "success" | "danger";
  message: string;
  onRetry?: () => void;
}

interface ToastState {
  toast: Toast | null;
  /** The mounted hosts, oldest first. The last one is on top and shows the toast. */
  hostIds: string[];
}

export const useToastStore = create<ToastState>(() => ({ toast: null, hostIds: [] }));

/** Replaces the current toast. */
export function presentToast(toast: Toast): void {
  useToastStore.setState({ toast });
  setTimeout(() => hideToast(toast), DURATIONS_MS[toast.tone]);
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(toast: Toast | null): void {
  if (useToastStore.getState().toast === toast) useToastStore.setState({ toast: null });
}

export function registerToastHost(hostId: string): () => void {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}
