import { useSegments } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, AppState } from "react-native";

import { useMarkSeenMutation } from "@/features/notifications/queries";
import type { EntryRequestResponse } from "@/lib/api/types";
import { playFailureFeedback, playSuccessFeedback } from "@/lib/haptics";
import { joinDetails } from "@/lib/text-format";

import { openParcelForm } from "./navigation";
import type { Outcome } from "./request-state";

interface OutcomeEffectsProps {
  request: EntryRequestResponse;
  outcome: Outcome;
}

/** Runs the one-time effects of `outcome` on the guard's phone. */
export function OutcomeEffects({ request, outcome }: OutcomeEffectsProps) {
  const { t } = useTranslation();
  const markSeenMutation = useMarkSeenMutation();
  const segments: string[] = useSegments();
  const hasOpenedParcelForm = useRef(false);
  // The parcel form waits until the guard has finished a check or another form.
  const isParcelFormDue = outcome === "leaveAtGate" && segments.includes("(tabs)");

  const announceOutcome = useEffectEvent(() => {
    const playFeedback = outcome === "approved" ? playSuccessFeedback : playFailureFeedback;
    playFeedback();
    AccessibilityInfo.announceForAccessibility(
      joinDetails(t(`entryRequests.outcomes.${outcome}`), request.visitorName, request.unitLabel),
    );
    // An app in the background still needs the push, which is dropped once it is read.
    if (AppState.currentState !== "background") markSeenMutation.mutate({ sourceId: request.id });
  });

  useEffect(() => announceOutcome(), []);

  useEffect(() => {
    if (!isParcelFormDue || hasOpenedParcelForm.current) return;
    hasOpenedParcelForm.current = true;
    openParcelForm(request);
  }, [isParcelFormDue, request]);

  return null;
}
