import type { InviteStatus, InviteSummary } from "./api/types";

type InviteWindow = Pick<InviteSummary, "status" | "validFrom" | "validTo">;

/** Recomputes the time-dependent statuses, which go stale in a cached invite. */
export function getInviteStatus(invite: InviteWindow, now: number): InviteStatus {
  if (!isLiveStatus(invite.status)) return invite.status;
  if (now >= Date.parse(invite.validTo)) return "expired";
  return now < Date.parse(invite.validFrom) ? "upcoming" : "active";
}

export function isLiveStatus(status: InviteStatus): boolean {
  return status === "upcoming" || status === "active";
}
