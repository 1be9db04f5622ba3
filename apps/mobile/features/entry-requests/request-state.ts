import type { EntryRequestResponse, EntryRequestStatus } from "@/lib/api/types";

export const COUNTDOWN_INTERVAL_MS = 1000;
const NEW_OUTCOME_DURATION_MS = 2 * 60 * 1000;

export type Outcome = EntryRequestStatus | "leaveAtGate";

/** Applies the timeout on the phone, so that it shows on time without a response. */
export function getOutcome(request: EntryRequestResponse, now: number): Outcome {
  if (request.leaveAtGate) return "leaveAtGate";
  const hasExpired = now >= Date.parse(request.expiresAt);
  return request.status === "pending" && hasExpired ? "timedOut" : request.status;
}

export function isPending(request: EntryRequestResponse, now: number): boolean {
  return getOutcome(request, now) === "pending";
}

export function isUnanswered(request: EntryRequestResponse, now: number): boolean {
  return isPending(request, now) || getOutcome(request, now) === "timedOut";
}

export function isCallable(request: EntryRequestResponse, now: number): boolean {
  return (
    isUnanswered(request, now) &&
    now >= Date.parse(request.callableFrom) &&
    now < Date.parse(request.callableUntil)
  );
}

/** Returns whether the request has just been answered or has just timed out. */
export function hasNewOutcome(request: EntryRequestResponse, now: number): boolean {
  return (
    !isPending(request, now) &&
    request.status !== "cancelled" &&
    now - getResolutionTime(request) < NEW_OUTCOME_DURATION_MS
  );
}

export function isActive(request: EntryRequestResponse, now: number): boolean {
  return isPending(request, now) || hasNewOutcome(request, now);
}

export function getResolutionTime(request: EntryRequestResponse): number {
  return Date.parse(request.resolvedAt ?? request.expiresAt);
}

export function getTimeoutMs(request: EntryRequestResponse): number {
  return Date.parse(request.expiresAt) - Date.parse(request.createdAt);
}

/** The result is clamped, because the phone's estimate of the server's time can be behind. */
export function getRemainingMs(request: EntryRequestResponse, now: number): number {
  return Math.max(0, Math.min(Date.parse(request.expiresAt) - now, getTimeoutMs(request)));
}
