import type { DailyWindow, InviteStatus, InviteSummary } from "./api/types";

type InviteWindow = Pick<InviteSummary, "status" | "validFrom" | "validTo" | "dailyWindows">;

/** Returns the current window, or else the next one. A guest's invite has only one. */
export function findNextWindow(invite: InviteWindow, now: number): DailyWindow | undefined {
  const windows = invite.dailyWindows ?? [{ start: invite.validFrom, end: invite.validTo }];
  return windows.find(({ end }) => now < Date.parse(end));
}

/** Recomputes the time-dependent statuses, which go stale in a cached invite. */
export function getInviteStatus(invite: InviteWindow, now: number): InviteStatus {
  if (!isLiveStatus(invite.status)) return invite.status;
  const nextWindow = findNextWindow(invite, now);
  if (!nextWindow) return "expired";
  return now < Date.parse(nextWindow.start) ? "upcoming" : "active";
}

export function isLiveStatus(status: InviteStatus): boolean {
  return status === "upcoming" || status === "active";
}
