import type { ThreadMessage } from "@/components/thread/thread-message";
import type {
  MaintenanceAction,
  MaintenanceMessageResponse,
  MaintenanceRequestResponse,
  MaintenanceStatus,
  Trade,
} from "@/lib/api/types";
import { i18n } from "@/lib/i18n";
import type { IllustrationName } from "@/lib/illustrations";

export const MAX_TEXT_LENGTH = 2000;

export const MAINTENANCE_STATUSES = [
  "open",
  "assigned",
  "inProgress",
  "resolved",
  "closed",
] as const satisfies MaintenanceStatus[];

export const CATEGORY_ILLUSTRATIONS: Record<Trade, IllustrationName> = {
  plumbing: "plumbing",
  electrical: "electrical",
  carpentry: "carpentry",
  other: "tools",
};

export function formatDescription(request: MaintenanceRequestResponse): string {
  return request.description || i18n.t("maintenance.descriptionRemoved");
}

export function formatAssignLabel(request: MaintenanceRequestResponse): string {
  return i18n.t(request.workerId ? "maintenance.actions.reassign" : "maintenance.actions.assign");
}

function formatStatusChange(
  action: MaintenanceAction,
  { authorName, workerName, body }: MaintenanceMessageResponse,
): string {
  if (authorName === null) {
    const cause = action === "close" ? "householdMovedOut" : "workerUnavailable";
    return i18n.t(`maintenance.thread.${cause}`);
  }
  const change = i18n.t(`maintenance.thread.changes.${action}`, { name: authorName, workerName });
  return body ? i18n.t("maintenance.thread.withReason", { change, reason: body }) : change;
}

export function buildThreadMessage(
  message: MaintenanceMessageResponse,
  currentUserId: string,
): ThreadMessage {
  if (message.action) return { kind: "system", body: formatStatusChange(message.action, message) };
  if (message.authorId === currentUserId) return { kind: "own", body: message.body };
  return { kind: "other", body: message.body, authorLabel: message.authorName ?? undefined };
}
