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

/** Opens the prompt of each pending request once, over whichever screen is open. */
function PromptLauncher({ requests }: { requests: EntryRequestResponse[] }) {
  const pathname = usePathname();
  const openedPaths = useRef(new Set<string>());

  useEffect(() => {
    const pendingPaths = requests
      .filter((request) => isPending(request, getServerTime()))
      .map((request) => getPromptPath(request.id));
    // A second prompt waits, so that a press meant for one visitor cannot admit another.
    if (pendingPaths.includes(pathname)) {
      openedPaths.current.add(pathname);
      return;
    }
    const nextPath = pendingPaths.find((path) => !openedPaths.current.has(path));
    if (!nextPath) return;
    openedPaths.current.add(nextPath);
    Keyboard.dismiss();
    Vibration.vibrate();
    router.navigate(nextPath);
  }, [requests, pathname]);

  return null;
}

/** Brings a request to a resident, and its outcome to the guard, on any screen. */
export function EntryRequestMonitor() {
  const user = useCurrentUser();
  const requests = useRecentRequests();
  useRequestSubscription();

  if (user.role === "resident") return <PromptLauncher requests={requests} />;
  const ownRequests = requests.filter((request) => request.guardId === user.id);
  return ownRequests.length > 0 && <OutcomeOverlay requests={ownRequests} />;
}
