import type { EmergencyAlertPage } from "@/lib/api/types";

import { findText, pressButton, pressSheetButton } from "../support/actions";
import type { Account } from "../support/api";
import { sendAlert } from "../support/emergency-alerts";
import { TestEstate } from "../support/estate";
import { setEstatePhones } from "../support/estate-phones";
import {
  captureScreen,
  DETAIL_STATES,
  openSheetWith,
  selectSeedUser,
  STATIC_STATES,
} from "../support/screenshots";

/** An open alert would cover the seed's staff screens, so each one has an estate of its own. */
function selectAlertUser(
  role: "resident" | "guard",
  status: "sent" | "acknowledged",
): () => Promise<Account> {
  return async () => {
    const estate = await TestEstate.create();
    await setEstatePhones(estate);
    const accounts = { resident: await estate.addResident(), guard: await estate.addGuard() };
    const alert = await sendAlert(accounts.resident);
    if (status === "acknowledged")
      await accounts.guard.api.post(`/emergency-alerts/${alert.id}/acknowledge`);
    return accounts[role];
  };
}

async function getLatestAlertPath({ api }: Account): Promise<string> {
  const { items } = await api.get<EmergencyAlertPage>("/emergency-alerts");
  return `/emergency-alerts/${items[0]?.id}`;
}

const ada = selectSeedUser("ada");
const form = { getUser: ada, path: "/emergency-alerts/new?kind=fire", states: STATIC_STATES };
const detail = { path: getLatestAlertPath, states: STATIC_STATES };

captureScreen({ name: "resident/alert-form", ...form, states: [...STATIC_STATES, "offline"] });
captureScreen({ name: "resident/alert-confirm", ...form, interact: openSheetWith("Send alert") });
captureScreen({
  name: "resident/alert-failed",
  ...form,
  interact: async (page) => {
    await page.route("**/emergency-alerts", (route) => route.abort());
    await pressButton(page, "Send alert");
    await pressSheetButton(page, "Send now");
    await findText(page, "Retry").waitFor();
  },
});
for (const status of ["sent", "acknowledged"] as const) {
  for (const role of ["resident", "guard"] as const) {
    captureScreen({
      name: `${role}/alert-${status}`,
      getUser: selectAlertUser(role, status),
      ...detail,
    });
  }
}
captureScreen({
  name: "guard/alert-resolve",
  getUser: selectAlertUser("guard", "acknowledged"),
  interact: openSheetWith("Resolve alert"),
  ...detail,
});
captureScreen({ name: "resident/alert-resolved", getUser: ada, ...detail, states: DETAIL_STATES });
captureScreen({ name: "resident/alerts", getUser: ada, path: "/emergency-alerts" });
captureScreen({
  name: "manager/alerts",
  getUser: selectSeedUser("ngozi"),
  path: "/emergency-alerts",
});
