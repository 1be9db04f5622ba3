import { router } from "expo-router";
import { create } from "zustand";

import type { GateCheck } from "@/features/gate-offline/offline-check";
import type { RecordEntryRequest } from "@/lib/api/types";
import { playFailureFeedback, playSuccessFeedback } from "@/lib/haptics";
import { hideToast, useToastStore } from "@/stores/toast-store";

export interface CheckResult extends Omit<GateCheck, "result"> {
  result: GateCheck["result"] | "foreignQrCode";
  method: RecordEntryRequest["method"];
}

/** The result is not a route parameter, because a deep link could then forge a valid one. */
export const useCheckResultStore = create<{ checkResult: CheckResult | null }>(() => ({
  checkResult: null,
}));

export function openCheckResult(checkResult: CheckResult): void {
  // The previous visitor's "Entry recorded" must not appear on this visitor's result.
  hideToast(useToastStore.getState().toast);
  useCheckResultStore.setState({ checkResult });
  router.push("/check-result");
}

export function playCheckFeedback({ result }: Pick<CheckResult, "result">): void {
  if (result === "valid") {
    playSuccessFeedback();
  } else {
    playFailureFeedback();
  }
}
