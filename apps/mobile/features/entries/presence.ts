import type { EntrySummary } from "@/lib/api/types";

const SHORT_VISIT_LIMIT_MS = 30 * 60 * 1000;
const EXIT_DEADLINE_MS = 24 * 60 * 60 * 1000;

export type Presence = "exited" | "inside" | "overstaying" | "exitNotRecorded";

export function getPresence(entry: EntrySummary, now: number): Presence {
  if (entry.outAt !== null) return "exited";
  const elapsedMs = now - Date.parse(entry.inAt);
  if (elapsedMs > EXIT_DEADLINE_MS) return "exitNotRecorded";
  const isShortVisit = entry.visitorKind === "delivery" || entry.visitorKind === "taxi";
  return isShortVisit && elapsedMs > SHORT_VISIT_LIMIT_MS ? "overstaying" : "inside";
}
