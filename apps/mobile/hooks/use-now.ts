import { useEffect, useState } from "react";

import { getServerTime } from "@/stores/device-store";

const DEFAULT_INTERVAL_MS = 15_000;

/** Returns the server time in epoch milliseconds, and renders again every `intervalMs`. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): number {
  const [, setTickCount] = useState(0);

  useEffect(() => {
    const timer = setInterval(() => setTickCount((tickCount) => tickCount + 1), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return getServerTime();
}
