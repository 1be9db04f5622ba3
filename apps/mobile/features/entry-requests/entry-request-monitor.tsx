import { router, usePathname } from "expo-router";
import { useEffect, useRef } from "react";
import { Keyboard, Vibration } from "react-native";

import { useCurrentUser } from "@/hooks/use-current-user";
import type { EntryRequestResponse } from "@/lib/api/types";
import { getServerTime } from "@/stores/device-store";

import { getPromptPath } from "./navigation";
import { OutcomeOverlay } from "./outcome-overlay";
import { useRecentRequests, useRequestSubscription } from "./queries";
import { isPending } from "./request-state";

// The previous outcome stays readable, and a repeated press cannot reach the next Approve button.
const NEXT_PROMPT_DELAY_MS = 1500;

function getPromptKey(request: EntryRequestResponse): string {
  return `${request.id}:${request.remindedAt}`;
}

/** Opens a pending request's prompt over the current screen, and once more at its reminder. */
function PromptLauncher({ requests }: { requests: EntryRequestResponse[] }) {
  const pathname = usePathname();
  const shownPromptKeys = useRef(new Set<string>());

  useEffect(() => {
    const pendingRequests = requests.filter((request) => isPending(request, getServerTime()));
    const openRequest = pendingRequests.find(({ id }) => getPromptPath(id) === pathname);
    // A second prompt waits, so that a press meant for one visitor cannot admit another.
    if (openRequest) {
      shownPromptKeys.current.add(getPromptKey(openRequest));
      return;
    }
    const nextRequest = pendingRequests.find(
      (request) => !shownPromptKeys.current.has(getPromptKey(request)),
    );
    if (!nextRequest) return;
    const openPrompt = () => {
      shownPromptKeys.current.add(getPromptKey(nextRequest));
      Keyboard.dismiss();
      Vibration.vibrate();
      router.navigate(getPromptPath(nextRequest.id));
    };
    const isOnResolvedPrompt = requests.some(({ id }) => getPromptPath(id) === pathname);
    const timer = setTimeout(openPrompt, isOnResolvedPrompt ? NEXT_PROMPT_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [requests, pathname]);

  return null;
}

/** Shows a request to a resident, and its outcome to the guard, on any screen. */
export function EntryRequestMonitor() {
  const user = useCurrentUser();
  const requests = useRecentRequests();
  useRequestSubscription();

  if (user.role === "resident") return <PromptLauncher requests={requests} />;
  const ownRequests = requests.filter((request) => request.guardId === user.id);
  return ownRequests.length > 0 && <OutcomeOverlay requests={ownRequests} />;
}
