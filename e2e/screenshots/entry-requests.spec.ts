import type { Page } from "@playwright/test";

import { findText, pressButton } from "../support/actions";
import type { Account } from "../support/api";
import { createEntryRequest } from "../support/entry-requests";
import { TestEstate } from "../support/estate";
import {
  captureScreen,
  openSheetWith,
  selectSeedUser,
  STATIC_STATES,
} from "../support/screenshots";

/** A request is pending for only five minutes, so these screens cannot use the seed. */
async function createActiveGate(): Promise<{ resident: Account; guard: Account }> {
  const estate = await TestEstate.create("Palm Grove Estate");
  const guard = await estate.addGuard();
  const resident = await estate.addResident();
  const neighbor = await estate.addResident("Kunle Balogun", "C4");
  const cancelled = await createEntryRequest(guard, neighbor, {
    visitorName: "Yusuf Lawal",
    visitorKind: "taxi",
  });
  await guard.api.post(`/entry-requests/${cancelled.id}/cancel`);
  const approved = await createEntryRequest(guard, neighbor, { visitorName: "Bisi Alade" });
  await neighbor.api.post(`/entry-requests/${approved.id}/answer`, { status: "approved" });
  await createEntryRequest(guard, resident, {
    plate: "KJA 482 XY",
    note: "Two boxes from the pharmacy. He needs a signature.",
  });
  return { resident, guard };
}

const getActiveGuard = async () => (await createActiveGate()).guard;
const getPromptedResident = async () => (await createActiveGate()).resident;

function waitForText(text: string): (page: Page) => Promise<void> {
  return (page) => findText(page, text).waitFor();
}

captureScreen({ name: "guard/requests", getUser: selectSeedUser("musa"), path: "/requests" });
captureScreen({
  name: "guard/request-unanswered",
  getUser: selectSeedUser("musa"),
  path: "/requests",
  interact: openSheetWith(/No answer/),
  states: STATIC_STATES,
});
captureScreen({
  name: "guard/request-form",
  getUser: selectSeedUser("musa"),
  path: "/entry-requests/new?visitorKind=delivery&visitorName=Sani Bello&plate=KJA 482 XY",
  states: STATIC_STATES,
});
captureScreen({
  name: "guard/requests-pending",
  getUser: getActiveGuard,
  path: "/requests",
  states: STATIC_STATES,
});
captureScreen({
  name: "guard/request-overlay",
  getUser: getActiveGuard,
  path: "/gate",
  interact: waitForText("Approved"),
  states: STATIC_STATES,
});
captureScreen({
  name: "resident/request-prompt",
  getUser: getPromptedResident,
  path: "/",
  interact: waitForText("wants to visit B12"),
  states: STATIC_STATES,
});
captureScreen({
  name: "resident/request-approved",
  getUser: getPromptedResident,
  path: "/visitors",
  interact: async (page) => {
    await pressButton(page, "Approve");
    await findText(page, "You let them in.").waitFor();
  },
  states: STATIC_STATES,
});
captureScreen({
  name: "resident/request-card",
  getUser: getPromptedResident,
  path: "/",
  interact: (page) => pressButton(page, "Close"),
  states: STATIC_STATES,
});
