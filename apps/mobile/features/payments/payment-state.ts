import type { IconName } from "@/components/ui/icon";
import type { PaymentResponse } from "@/lib/api/types";
import type { Tone } from "@/lib/theme";

export const PAYMENT_STATE_STYLES = {
  open: { tone: "warning", icon: "credit-card" },
  confirming: { tone: "warning", icon: "hourglass-top" },
  reported: { tone: "warning", icon: "account-balance" },
  paid: { tone: "success", icon: "check" },
  underReview: { tone: "info", icon: "policy" },
  reviewed: { tone: "neutral", icon: "fact-check" },
  failed: { tone: "danger", icon: "close" },
  rejected: { tone: "danger", icon: "close" },
  abandoned: { tone: "neutral", icon: "remove" },
  reversed: { tone: "danger", icon: "undo" },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

/** The stored status, refined into the cases that need different words. */
type PaymentState = keyof typeof PAYMENT_STATE_STYLES;

export function getPaymentState(payment: PaymentResponse): PaymentState {
  switch (payment.status) {
    case "initiated":
      if (payment.method !== "checkout") return "reported";
      return payment.isConfirming ? "confirming" : "open";
    case "success":
      if (payment.reviewReason === null) return "paid";
      return payment.needsManager ? "underReview" : "reviewed";
    case "failed":
      return payment.method === "checkout" ? "failed" : "rejected";
    case "abandoned":
    case "reversed":
      return payment.status;
  }
}
