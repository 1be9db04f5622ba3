import type { InvitePage, InviteResponse, InviteStatus } from "@/lib/api/types";

import type { Account } from "../support/api";
import { API_URL } from "../support/environment";
import {
  captureScreen,
  DETAIL_STATES,
  openSheetWith,
  selectSeedUser,
  STATIC_STATES,
} from "../support/screenshots";

const getUser = selectSeedUser("ada");

async function findInvite({ api }: Account, status: InviteStatus): Promise<InviteResponse> {
  const invite = (await api.get<InvitePage>("/invites")).items.find(
    (item) => item.status === status,
  );
  if (!invite) throw new Error(`the seed has no invite with status=${status}`);
  return invite;
}

async function getActiveInvitePath(resident: Account): Promise<string> {
  return `/invites/${(await findInvite(resident, "active")).id}`;
}

captureScreen({ name: "resident/invites", getUser, path: "/visitors" });
captureScreen({ name: "resident/visitor-log", getUser, path: "/visitors?section=log" });
captureScreen({
  name: "resident/date-filter",
  getUser,
  path: "/visitors?section=log",
  interact: openSheetWith("Any date"),
  states: STATIC_STATES,
});
captureScreen({
  name: "resident/invite-form",
  getUser,
  path: "/invites/new?guestName=Chidi Eze&guestPhone=0805 555 0177&plate=LND 123 AB",
  states: STATIC_STATES,
});
captureScreen({
  name: "resident/invite",
  getUser,
  path: getActiveInvitePath,
  states: DETAIL_STATES,
});
captureScreen({
  name: "resident/invite-share",
  getUser,
  path: getActiveInvitePath,
  interact: openSheetWith("Share pass"),
  states: STATIC_STATES,
});
captureScreen({
  name: "resident/invite-cancel",
  getUser,
  path: getActiveInvitePath,
  interact: openSheetWith("Cancel invite"),
  states: STATIC_STATES,
});
captureScreen({
  name: "resident/invite-used",
  getUser,
  path: async (resident) => `/invites/${(await findInvite(resident, "used")).id}`,
  states: STATIC_STATES,
});

for (const status of ["active", "used"] as const) {
  captureScreen({
    name: `visitor/${status}`,
    getUser,
    path: async (resident) => `${API_URL}/p/${(await findInvite(resident, status)).qrToken}`,
    states: STATIC_STATES,
  });
}
