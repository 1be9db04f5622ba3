import { router, usePathname, useSegments } from "expo-router";
import { type PropsWithChildren, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useNow } from "@/hooks/use-now";
import type { EntryRequestResponse } from "@/lib/api/types";
import { useToastStore } from "@/stores/toast-store";

import { GuardOutcomeCard } from "./guard-outcome-card";
import { OutcomeEffects } from "./outcome-effects";
import { useAnswerEvents } from "./queries";
import {
  COUNTDOWN_INTERVAL_MS,
  getOutcome,
  getResolutionTime,
  hasNewOutcome,
} from "./request-state";

// The card covers part of the screen. Afterwards, the badge of the Requests tab counts it.
export const OUTCOME_CARD_DURATION_MS = 15_000;
const TAB_BAR_HEIGHT = 65;
// This excludes the bottom padding of the header, because the frame has its own.
const HEADER_HEIGHT = 56;

/** Positions the card above the tab bar, or below the header while the bottom edge is in use. */
function OverlayFrame({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const segments: string[] = useSegments();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasErrorToast = useToastStore((state) => state.toast?.tone === "danger");
  const isAboveTabBar = segments.includes("(tabs)") && !isKeyboardVisible && !hasErrorToast;
  // Below the header, the card would hide a check's result or the input that has focus.
  const isBelowHeader = !segments.includes("check-result") && !isKeyboardVisible;
  const top = insets.top + (isBelowHeader ? HEADER_HEIGHT : 0);
  return (
    // The background separates the card from a check result of the same color.
    <View
      className="absolute inset-x-0 bg-background px-5 py-3"
      style={isAboveTabBar ? { bottom: insets.bottom + TAB_BAR_HEIGHT } : { top }}
    >
      {children}
    </View>
  );
}

/** Shows the latest outcome of the guard's own `requests` over whichever screen is open. */
export function OutcomeOverlay({ requests }: { requests: EntryRequestResponse[] }) {
  const { t } = useTranslation();
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const isOnRequestsTab = usePathname() === "/requests";
  const [dismissedKeys, setDismissedKeys] = useState<string[]>([]);
  useAnswerEvents();

  // A phone that was offline shows a timeout first, and can learn of an answer afterwards.
  const getKey = (request: EntryRequestResponse) => `${request.id}:${getOutcome(request, now)}`;
  const resolvedRequests = requests
    .filter((request) => hasNewOutcome(request, now))
    .sort((first, second) => getResolutionTime(second) - getResolutionTime(first));
  const [latestRequest, ...otherRequests] = resolvedRequests.filter(
    (request) => !dismissedKeys.includes(getKey(request)),
  );

  // The Requests tab shows these outcomes itself, so they need not follow the guard afterwards.
  if (latestRequest && isOnRequestsTab) setDismissedKeys(resolvedRequests.map(getKey));

  const latestKey = latestRequest && getKey(latestRequest);
  useEffect(() => {
    if (!latestKey) return;
    const dismissCard = () => setDismissedKeys((keys) => [...keys, latestKey]);
    const timer = setTimeout(dismissCard, OUTCOME_CARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [latestKey]);

  return (
    <>
      {resolvedRequests.map((request) => (
        <OutcomeEffects
          key={getKey(request)}
          request={request}
          outcome={getOutcome(request, now)}
        />
      ))}
      {latestRequest && (
        <OverlayFrame>
          <GuardOutcomeCard
            request={latestRequest}
            now={now}
            footnote={
              otherRequests.length > 0
                ? t("entryRequests.moreOutcomes", { count: otherRequests.length })
                : undefined
            }
            onPress={() => router.dismissTo("/requests")}
            onDismiss={() => setDismissedKeys([...dismissedKeys, getKey(latestRequest)])}
          />
        </OverlayFrame>
      )}
    </>
  );
}
