import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useRealtimeEvent } from "@/hooks/use-realtime";
import { recordClockReading } from "@/stores/device-store";

import { requestGateSync, useGateSyncQuery, useIsGateOnline } from "./queries";

const SYNC_INTERVAL_MS = 60_000;
const RETRY_INTERVAL_MS = 10_000;

/** Refreshes the cache and uploads the queue while a guard is signed in. */
export function GateSyncMonitor() {
  const queryClient = useQueryClient();
  useGateSyncQuery(useIsGateOnline() ? SYNC_INTERVAL_MS : RETRY_INTERVAL_MS);
  useRealtimeEvent("invite.changed", () => void requestGateSync(queryClient));
  useRealtimeEvent("entry.changed", () => void requestGateSync(queryClient));

  useEffect(() => {
    const timer = setInterval(recordClockReading, SYNC_INTERVAL_MS);
    recordClockReading();
    return () => clearInterval(timer);
  }, []);

  return null;
}
