import type {
  GateCheckRequest,
  GateCheckResponse,
  GateCheckResult,
  InviteStatus,
  InviteSummary,
} from "@/lib/api/types";
import { getInviteStatus } from "@/lib/invite-status";
import { isClockSetBack } from "@/stores/device-store";

import { type GateCache, listLocalOnPremises } from "./gate-cache";
import type { QueueItem } from "./queue-storage";

const MAX_CACHE_AGE_MS = 24 * 60 * 60 * 1000;

const RESULTS_BY_STATUS: Record<InviteStatus, GateCheckResult> = {
  active: "valid",
  upcoming: "notYetValid",
  used: "alreadyUsed",
  expired: "expired",
  cancelled: "cancelled",
};

/** Results that say nothing about the invite, only why the phone cannot check it. */
type UncheckedResult = "notCached" | "cacheOutdated" | "clockChanged";

export interface GateCheck extends Pick<GateCheckResponse, "invite" | "insideSince"> {
  result: GateCheckResult | UncheckedResult;
  lockSeconds?: number | null;
  /** True when the cache answered instead of the server. */
  isOffline?: boolean;
}

export function isCacheCurrent(cache: GateCache, now: number): boolean {
  return now - Date.parse(cache.updatedAt) <= MAX_CACHE_AGE_MS;
}

export function checkCachedInvite(
  cache: GateCache | null,
  queue: QueueItem[],
  { code, qrToken }: GateCheckRequest,
  now: number,
): GateCheck {
  const unchecked = { invite: null, insideSince: null, isOffline: true };
  if (!cache || !isCacheCurrent(cache, now)) return { ...unchecked, result: "cacheOutdated" };
  if (isClockSetBack(now)) return { ...unchecked, result: "clockChanged" };
  const invite = code ? cache.invitesByCode.get(code) : cache.invitesByQrToken.get(qrToken ?? "");
  if (!invite) return { ...unchecked, result: "notCached" };
  const openEntry = listLocalOnPremises(cache, queue).find(
    ({ inviteId }) => inviteId === invite.id,
  );
  return {
    result: RESULTS_BY_STATUS[getInviteStatus(invite, now)],
    invite,
    insideSince: openEntry?.inAt ?? null,
    isOffline: true,
  };
}

/** Rechecks an invite that was valid. It can be absent from `cache` if the server checked it. */
export function recheckInvite(
  cache: GateCache | null,
  invite: InviteSummary,
  now: number,
): GateCheckResult {
  const cachedInvites = [...(cache?.invitesByCode.values() ?? [])];
  const { status } = cachedInvites.find(({ id }) => id === invite.id) ?? invite;
  return RESULTS_BY_STATUS[getInviteStatus({ ...invite, status }, now)];
}
