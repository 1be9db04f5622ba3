import type { MaintenanceRequestPage, MaintenanceStatus } from "@/lib/api/types";

import type { Account } from "../support/api";
import {
  captureScreen,
  DETAIL_STATES,
  openSheetWith,
  selectSeedUser,
  STATIC_STATES,
} from "../support/screenshots";

function selectRequestPath(status: MaintenanceStatus): (account: Account) => Promise<string> {
  return async ({ api }) => {
    const page = await api.get<MaintenanceRequestPage>(`/maintenance-requests?status=${status}`);
    const [request] = page.items;
    if (!request) throw new Error(`the seed has no maintenance request with status=${status}`);
    return `/maintenance-requests/${request.id}`;
  };
}

for (const [name, userKey, path] of [
  ["resident/maintenance-requests", "ada", "/maintenance-requests"],
  ["resident/workers", "ada", "/workers"],
  ["manager/maintenance-board", "ngozi", "/maintenance-board"],
  ["manager/workers", "ngozi", "/workers"],
  ["worker/maintenance-requests", "tunde", "/jobs"],
] as const) {
  captureScreen({ name, getUser: selectSeedUser(userKey), path });
}

captureScreen({
  name: "resident/maintenance-form",
  getUser: selectSeedUser("ada"),
  path: "/maintenance-requests/new",
  states: STATIC_STATES,
});

for (const [name, userKey, status, states] of [
  ["resident/maintenance-request", "ada", "inProgress", DETAIL_STATES],
  ["resident/maintenance-open", "fatima", "open", STATIC_STATES],
  ["resident/maintenance-resolved", "zainab", "resolved", STATIC_STATES],
  ["manager/maintenance-request", "ngozi", "inProgress", STATIC_STATES],
  ["worker/maintenance-request", "tunde", "inProgress", STATIC_STATES],
] as const) {
  captureScreen({
    name,
    getUser: selectSeedUser(userKey),
    path: selectRequestPath(status),
    states,
  });
}

for (const [name, userKey, status, buttonName] of [
  ["resident/maintenance-photo", "ada", "inProgress", "Photo 1"],
  ["resident/maintenance-reopen", "zainab", "resolved", "Reopen"],
  ["manager/maintenance-assign", "ngozi", "open", "Assign worker"],
  ["worker/maintenance-status", "tunde", "inProgress", "Update status"],
] as const) {
  captureScreen({
    name,
    getUser: selectSeedUser(userKey),
    path: selectRequestPath(status),
    interact: openSheetWith(buttonName),
    states: STATIC_STATES,
  });
}
