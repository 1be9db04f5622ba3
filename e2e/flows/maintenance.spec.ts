import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import {
  fillField,
  findText,
  pressButton,
  pressSheetButton,
  selectOption,
} from "../support/actions";
import type { TestEstate } from "../support/estate";
import { expect, test } from "../support/fixtures";

const PHOTO_PATHS = ["apps/mobile/assets/images/icon.png", "apps/mobile/assets/images/logo.png"];
const PLUMBER = { role: "worker", name: "Tunde Bakare", trade: "plumbing" } as const;

async function createAssignedRequest(estate: TestEstate, messageCount = 0) {
  const resident = await estate.addResident();
  const worker = await estate.addUser(PLUMBER);
  const body = { id: randomUUID(), category: "plumbing", description: "Kitchen sink leak" };
  const path = `/maintenance-requests/${body.id}`;
  await resident.api.post("/maintenance-requests", body);
  await estate.manager.api.post(`${path}/assign`, { workerId: worker.user.id });
  for (let number = 1; number <= messageCount; number += 1)
    await worker.api.post(`${path}/messages`, { id: randomUUID(), body: `Update ${number}` });
  return { resident, worker, path };
}

async function updateStatus(workerApp: Page, status: string): Promise<void> {
  await pressButton(workerApp, "Update status");
  await selectOption(workerApp, status);
  await pressSheetButton(workerApp, "Save");
  await expect(workerApp.getByRole("dialog")).toBeHidden();
}

test("acceptance 10: a request with two photos is assigned to a worker", async ({
  estate,
  openApp,
}) => {
  const residentApp = await openApp(await estate.addResident(), "/maintenance-requests");
  const managerApp = await openApp(estate.manager, "/maintenance-board");
  const workerApp = await openApp(await estate.addUser(PLUMBER), "/jobs");
  await pressButton(residentApp, "Report a fault");
  await selectOption(residentApp, "Plumbing");
  await fillField(residentApp, "What's wrong?", "Kitchen sink leak");
  const fileChooser = residentApp.waitForEvent("filechooser");
  await pressButton(residentApp, "Library");
  await (await fileChooser).setFiles(PHOTO_PATHS);
  await pressButton(residentApp, "Send report");

  await expect(findText(managerApp, "2 photos")).toBeVisible();
  await pressButton(managerApp, "Assign worker");
  await selectOption(managerApp, "Tunde Bakare");
  await pressSheetButton(managerApp, "Assign worker");

  await pressButton(workerApp, /Kitchen sink leak/);
  await expect(workerApp.getByRole("button", { name: /^Photo \d$/ })).toHaveCount(2);
  await expect(residentApp.getByRole("img", { name: "Step 2 of 5: Assigned" })).toBeVisible();
  await expect(findText(residentApp, "Tunde Bakare")).toBeVisible();
});

test("the worker resolves a request and the resident closes it", async ({ estate, openApp }) => {
  const { resident, worker, path } = await createAssignedRequest(estate);
  const residentApp = await openApp(resident, path);
  const workerApp = await openApp(worker, path);

  await updateStatus(workerApp, "In progress");
  await updateStatus(workerApp, "Resolved");
  await expect(findText(residentApp, /^Tunde Bakare marked it as fixed/)).toBeVisible();
  await pressButton(residentApp, "Close request");
  await pressSheetButton(residentApp, "Close request");

  await expect(findText(workerApp, "This request is closed.")).toBeVisible();
});

test("a message reaches the other party's open thread", async ({ estate, openApp }) => {
  const { resident, worker, path } = await createAssignedRequest(estate);
  const residentApp = await openApp(resident, path);
  const workerApp = await openApp(worker, path);

  await fillField(workerApp, "Message Ada", "At the gate now.");
  await pressButton(workerApp, "Send");

  await expect(findText(residentApp, "At the gate now.")).toBeVisible();
});

test("a message sent while the resident is offline appears afterwards", async ({
  estate,
  openApp,
}) => {
  const { resident, worker, path } = await createAssignedRequest(estate);
  const residentApp = await openApp(resident, path);
  await findText(residentApp, /assigned Tunde Bakare/).waitFor();
  await residentApp.context().setOffline(true);
  await findText(residentApp, /You're offline/).waitFor();
  await worker.api.post(`${path}/messages`, { id: randomUUID(), body: "Which floor?" });

  await residentApp.context().setOffline(false);

  await expect(findText(residentApp, "Which floor?")).toBeVisible();
});

test("a sent message scrolls into view in a long thread", async ({ estate, openApp }) => {
  const { resident, path } = await createAssignedRequest(estate, 35);
  const residentApp = await openApp(resident, path);
  await expect(findText(residentApp, "Show earlier messages")).toBeInViewport();

  await fillField(residentApp, "Message Tunde", "Thank you");
  await pressButton(residentApp, "Send");

  await expect(residentApp.getByRole("textbox")).toBeEmpty();
  await expect(findText(residentApp, "Thank you")).toBeInViewport();
});

test("a long thread has a button that scrolls to its newest message", async ({
  estate,
  openApp,
}) => {
  const { resident, path } = await createAssignedRequest(estate, 15);
  const residentApp = await openApp(resident, path);

  await pressButton(residentApp, "Go to the latest");

  await expect(findText(residentApp, "Update 15")).toBeInViewport();
  await expect(residentApp.getByRole("button", { name: "Go to the latest" })).toBeHidden();
});

test("an unassigned request returns to the manager's board", async ({ estate, openApp }) => {
  const { worker } = await createAssignedRequest(estate);
  const managerApp = await openApp(estate.manager, "/maintenance-board");
  const workerApp = await openApp(worker, "/jobs");
  await pressButton(workerApp, /Kitchen sink leak/);

  await pressButton(workerApp, "Hand back");
  await fillField(workerApp, "Reason", "Needs an electrician");
  await pressSheetButton(workerApp, "Hand back");

  await expect(findText(workerApp, "No jobs right now")).toBeVisible();
  await expect(findText(managerApp, "Open · 1")).toBeVisible();
});
