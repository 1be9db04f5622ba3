import { openAsBlob } from "node:fs";

import type { Page } from "@playwright/test";

import type { EntryRequestPage, PhotoResponse } from "@/lib/api/types";

import { findText, pressButton } from "../support/actions";
import type { Account } from "../support/api";
import { createEntryRequest } from "../support/entry-requests";
import { API_URL } from "../support/environment";
import { TestEstate } from "../support/estate";
import {
  captureScreen,
  DETAIL_STATES,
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

async function getResidentWithPhoto(): Promise<Account> {
  const estate = await TestEstate.create("Palm Grove Estate");
  const [resident, guard] = [await estate.addResident(), await estate.addGuard()];
  const body = new FormData();
  body.append("file", await openAsBlob("apps/mobile/assets/images/icon.png"));
  const headers = { Authorization: `Bearer ${guard.api.token}` };
  const response = await fetch(`${API_URL}/photos`, { method: "POST", headers, body });
  const photo = (await response.json()) as PhotoResponse;
  await createEntryRequest(guard, resident, { photoId: photo.id });
  return resident;
}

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
  states: [...STATIC_STATES, "offline"],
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
  name: "guard/request-overlay-on-form",
  getUser: getActiveGuard,
  path: "/entry-requests/new",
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
  name: "resident/request-prompt-photo",
  getUser: getResidentWithPhoto,
  path: "/",
  interact: waitForText("wants to visit B12"),
  states: STATIC_STATES,
});
captureScreen({
  name: "resident/request-photo-viewer",
  getUser: getResidentWithPhoto,
  path: "/",
  interact: openSheetWith("Enlarge the visitor's photo"),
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
  name: "resident/request-past",
  getUser: selectSeedUser("ada"),
  path: async ({ api }) =>
    `/entry-requests/${(await api.get<EntryRequestPage>("/entry-requests")).items[0]?.id}`,
  states: DETAIL_STATES,
});
captureScreen({
  name: "resident/request-card",
  getUser: getPromptedResident,
  path: "/",
  interact: (page) => pressButton(page, "Close"),
  states: STATIC_STATES,
});
