import type { Page } from "@playwright/test";

import type { InvitePage, InviteStatus } from "@/lib/api/types";

import { findText, pressButton } from "../support/actions";
import { scanQrCode, typePasscode } from "../support/gate";
import { captureScreen, selectSeedUser, STATIC_STATES } from "../support/screenshots";

const gate = { getUser: selectSeedUser("musa"), path: "/gate", states: STATIC_STATES };

async function checkSeedInvite(page: Page, status: InviteStatus): Promise<void> {
  const resident = await selectSeedUser("ada")();
  const { items } = await resident.api.get<InvitePage>("/invites");
  await typePasscode(page, items.find((invite) => invite.status === status)?.code ?? "");
  await findText(page, "Visiting").waitFor();
}

captureScreen({ name: "guard/keypad", ...gate, interact: (page) => typePasscode(page, "4829") });
captureScreen({
  name: "guard/result-valid",
  ...gate,
  interact: (page) => checkSeedInvite(page, "active"),
});
captureScreen({
  name: "guard/result-used",
  ...gate,
  interact: (page) => checkSeedInvite(page, "used"),
});
captureScreen({
  name: "guard/result-upcoming",
  ...gate,
  interact: (page) => checkSeedInvite(page, "upcoming"),
});
captureScreen({
  name: "guard/result-foreign",
  ...gate,
  interact: async (page) => {
    await scanQrCode(page, "https://example.com/menu");
    await findText(page, "Not a gate pass").waitFor();
  },
});
captureScreen({ name: "guard/scanner", ...gate, path: "/scanner" });
captureScreen({
  name: "guard/camera-denied",
  ...gate,
  interact: async (page) => {
    await page.evaluate(() => localStorage.setItem("camera-permission", "denied"));
    await pressButton(page, "Scan a pass");
    await findText(page, "Open settings").waitFor();
  },
});
captureScreen({
  name: "guard/keypad-locked",
  ...gate,
  interact: async (page) => {
    for (let attempt = 0; attempt < 5; attempt++) {
      await typePasscode(page, "000000");
      await pressButton(page, "Check another pass");
    }
    await findText(page, /Too many wrong codes/).waitFor();
  },
});
captureScreen({ name: "guard/on-premises", getUser: gate.getUser, path: "/on-premises" });
