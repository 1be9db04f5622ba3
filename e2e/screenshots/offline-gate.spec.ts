import type { Page } from "@playwright/test";

import type { GateSyncRequest, InvitePage } from "@/lib/api/types";

import { findText, pressButton, selectTab } from "../support/actions";
import { API_URL } from "../support/environment";
import { disconnectGate, typePasscode } from "../support/gate";
import {
  captureScreen,
  openSheetWith,
  selectSeedUser,
  STATIC_STATES,
} from "../support/screenshots";

const gate = { getUser: selectSeedUser("musa"), path: "/gate", states: STATIC_STATES };

async function checkSeedInviteOffline(page: Page): Promise<void> {
  const { items } = await (await selectSeedUser("ada")()).api.get<InvitePage>("/invites");
  await disconnectGate(page);
  await typePasscode(page, items.find(({ status }) => status === "active")?.code ?? "");
  await findText(page, "Valid pass").waitFor();
}

captureScreen({ name: "guard/offline-keypad", ...gate, interact: disconnectGate });
captureScreen({
  name: "guard/offline-scanner",
  ...gate,
  interact: async (page) => {
    await disconnectGate(page);
    await pressButton(page, "Scan a pass");
    await findText(page, "Type the passcode").waitFor();
  },
});
captureScreen({ name: "guard/offline-valid", ...gate, interact: checkSeedInviteOffline });
captureScreen({
  name: "guard/offline-unchecked",
  ...gate,
  interact: async (page) => {
    await disconnectGate(page);
    await typePasscode(page, "000000");
    await findText(page, "Can't check this").waitFor();
  },
});
captureScreen({
  name: "guard/offline-queue",
  ...gate,
  interact: async (page) => {
    await checkSeedInviteOffline(page);
    await pressButton(page, "Record entry");
    await selectTab(page, "On premises");
    await page
      .getByRole("button", { name: /^Record exit/ })
      .nth(1)
      .click();
    await pressButton(page, "Offline · 2 waiting to sync");
    await findText(page, "Offline and sync").waitFor();
  },
});
captureScreen({
  name: "guard/rejected-queue",
  ...gate,
  interact: async (page) => {
    await page.route(`${API_URL}/gate/sync`, (route) => {
      const { entries = [] } = route.request().postDataJSON() as GateSyncRequest;
      const results = entries.map(({ id }) => ({ kind: "entry", id, status: "rejected" }));
      return route.fulfill({ json: { results } });
    });
    await checkSeedInviteOffline(page);
    await pressButton(page, "Record entry");
    await pressButton(page, "Offline · 1 waiting to sync");
    await page.context().setOffline(false);
    await findText(page, "Record again").waitFor();
  },
});
captureScreen({ name: "guard/synced-queue", ...gate, path: "/gate-queue" });
captureScreen({ name: "guard/manual-entry", ...gate, path: "/manual-entries/new" });
captureScreen({
  name: "guard/unit-picker",
  ...gate,
  path: "/manual-entries/new",
  interact: openSheetWith(/^Unit:/),
});
captureScreen({
  name: "manager/flagged-entries",
  getUser: selectSeedUser("ngozi"),
  path: "/flagged-entries",
});
