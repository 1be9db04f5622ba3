import type { IconName } from "@/components/ui/icon";
import type { ColorName, Tone } from "@/lib/theme";

import type { Outcome } from "./request-state";

interface OutcomeStyle {
  tone: Tone;
  icon: IconName;
  ringColor: ColorName;
  /** A card without a fill uses the tint of `tone`. */
  fillColor?: ColorName;
}

export const OUTCOME_STYLES: Record<Outcome, OutcomeStyle> = {
  pending: { tone: "warning", icon: "hourglass-top", ringColor: "accent" },
  approved: {
    tone: "success",
    icon: "check-circle",
    ringColor: "success",
    fillColor: "success-fill",
  },
  declined: { tone: "danger", icon: "cancel", ringColor: "danger", fillColor: "danger-fill" },
  leaveAtGate: { tone: "info", icon: "inventory-2", ringColor: "info" },
  timedOut: { tone: "neutral", icon: "timer-off", ringColor: "border" },
  cancelled: { tone: "neutral", icon: "block", ringColor: "border" },
};
