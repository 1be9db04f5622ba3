import type { Page } from "@playwright/test";

import type { EntryPage } from "@/lib/api/types";

import { fillField, findText, pressButton, pressSheetButton, selectTab } from "../support/actions";
import { listSentMessages } from "../support/api";
import { backdateEntryRequest, createEntryRequest } from "../support/entry-requests";
import { expect, test } from "../support/fixtures";
import { createInvite, typePasscode } from "../support/gate";

async function fillRequestForm(guardApp: Page, unitLabel: string): Promise<void> {
  await pressButton(guardApp, "New walk-in");
  await fillField(guardApp, "Visitor's name", "Sani Bello");
  await pressButton(guardApp, /^Unit:/);
  await pressSheetButton(guardApp, new RegExp(unitLabel));
}

test("acceptance 5: a resident approves a walk-in from the push, and the guard sees it", async ({
  estate,
  createPhone,
  openApp,
}) => {
  const resident = await estate.addResident();
  const residentApp = await createPhone(resident);
  await residentApp.addInitScript("localStorage.setItem('push-permission', 'granted')");
  await residentApp.goto("/");
  const guardApp = await openApp(await estate.addGuard(), "/requests");
  await fillRequestForm(guardApp, "B12");
  await pressButton(guardApp, "Ask the resident");

  await pressButton(residentApp.getByLabel("Push: Sani Bello is at the gate"), "Approve");

  await expect(findText(guardApp, "Approved")).toBeVisible();
  await expect(findText(residentApp, "You let them in.")).toBeVisible();
  expect((await resident.api.get<EntryPage>("/entries")).items).toMatchObject([
    { visitorName: "Sani Bello", method: "approval" },
  ]);
});

test("the guard sees the answer while checking a pass", async ({ estate, openApp }) => {
  const [resident, guard] = [await estate.addResident(), await estate.addGuard()];
  const residentApp = await openApp(resident, "/visitors");
  const guardApp = await openApp(guard);
  await createEntryRequest(guard, resident);
  await typePasscode(guardApp, (await createInvite(resident)).code);

  await pressButton(residentApp, "Decline");

  await expect(findText(guardApp, "Declined")).toBeVisible();
  await expect(findText(guardApp, "Valid pass")).toBeVisible();
});

test("the answer's card opens Requests from a shared screen", async ({ estate, openApp }) => {
  const [resident, guard] = [await estate.addResident(), await estate.addGuard()];
  const guardApp = await openApp(guard);
  await pressButton(guardApp, "Settings");
  const request = await createEntryRequest(guard, resident);
  await resident.api.post(`/entry-requests/${request.id}/answer`, { status: "approved" });

  await pressButton(guardApp, /Approved/);

  await expect(guardApp.getByRole("heading", { name: "Requests" })).toBeVisible();
});

test("the answer's card leaves the Back button uncovered", async ({ estate, openApp }) => {
  const [resident, guard] = [await estate.addResident(), await estate.addGuard()];
  const guardApp = await openApp(guard);
  await pressButton(guardApp, "Settings");
  const request = await createEntryRequest(guard, resident);
  await resident.api.post(`/entry-requests/${request.id}/answer`, { status: "approved" });
  await findText(guardApp, "Approved").waitFor();

  await pressButton(guardApp, "Back");

  // A covered button is pressed only once the card has expired.
  await expect(findText(guardApp, "Approved")).toBeVisible();
});

test("another member's prompt shows who answered", async ({ estate, openApp }) => {
  const resident = await estate.addResident();
  const { unitId } = resident.user;
  const memberApp = await openApp(await estate.addUser({ role: "resident", name: "Obi", unitId }));
  const request = await createEntryRequest(await estate.addGuard(), resident);
  await findText(memberApp, "wants to visit B12").waitFor();

  await resident.api.post(`/entry-requests/${request.id}/answer`, { status: "approved" });

  await expect(findText(memberApp, "Ada Okafor let them in.")).toBeVisible();
});

test("the request reaches the resident before its photo", async ({ estate, openApp }) => {
  const residentApp = await openApp(await estate.addResident());
  const guardApp = await openApp(await estate.addGuard(), "/requests");
  await guardApp.route("**/photos", async (route) => {
    await findText(residentApp, "wants to visit B12").waitFor();
    await route.continue();
  });
  await fillRequestForm(guardApp, "B12");
  const fileChooser = guardApp.waitForEvent("filechooser");
  await pressButton(guardApp, "Camera");
  await (await fileChooser).setFiles("apps/mobile/assets/images/icon.png");
  const photoResponse = residentApp.waitForResponse(/\/photos\//);

  await pressButton(guardApp, "Ask the resident");

  expect((await photoResponse).status()).toBe(200);
});

test("a walk-in for a vacant unit leads to a manual entry", async ({ estate, openApp }) => {
  await estate.addUnit("A1");
  const guardApp = await openApp(await estate.addGuard(), "/requests");
  await fillRequestForm(guardApp, "A1");

  await pressButton(guardApp, "Ask the resident");
  await findText(guardApp, /Nobody is registered in this unit/).waitFor();
  await pressButton(guardApp, "Record a manual entry");

  await expect(guardApp).toHaveURL(/manual-entries\/new.*visitorName=Sani/);
});

test("a delivery left at the gate opens the guard's parcel form", async ({ estate, openApp }) => {
  const [resident, guard] = [await estate.addResident(), await estate.addGuard()];
  await createEntryRequest(guard, resident);
  const guardApp = await openApp(guard);

  await pressButton(await openApp(resident), "Leave it at the gate");

  await expect(guardApp).toHaveURL(/parcels\/new.*unitLabel=B12/);
});

test("a resident who closed the prompt answers from Home", async ({ estate, openApp }) => {
  const [resident, guard] = [await estate.addResident(), await estate.addGuard()];
  await createEntryRequest(guard, resident);
  const residentApp = await openApp(resident);
  const guardApp = await openApp(guard);
  await selectTab(guardApp, "Requests");
  await pressButton(residentApp, "Close");

  await pressButton(residentApp, "Approve");

  await expect(findText(guardApp, "Approved")).toBeVisible();
});

test("a request whose parcel is recorded leads to that parcel", async ({ estate, openApp }) => {
  const [resident, guard] = [await estate.addResident(), await estate.addGuard()];
  const { id } = await createEntryRequest(guard, resident);
  await resident.api.post(`/entry-requests/${id}/answer`, {
    status: "declined",
    leaveAtGate: true,
  });
  const guardApp = await openApp(guard, "/requests");
  await fillField(guardApp, "What is it? (optional)", "Jumia box");
  await pressButton(guardApp, "Record and notify");

  await pressButton(guardApp, /Leave at gate/);
  await pressSheetButton(guardApp, "View the parcel");

  await expect(findText(guardApp, "Jumia box")).toBeVisible();
});

test("after 45 seconds without an answer, the household is reminded", async ({ estate }) => {
  const resident = await estate.addResident();
  const { id } = await createEntryRequest(await estate.addGuard(), resident);

  await backdateEntryRequest(id, 45);

  await expect
    .poll(async () => (await listSentMessages(resident.user.id))[0]?.title)
    .toBe("Sani Bello is still waiting");
});

test("after 45 seconds without an answer, the guard can call", async ({ estate, openApp }) => {
  const guard = await estate.addGuard();
  const { id } = await createEntryRequest(guard, await estate.addResident());
  await backdateEntryRequest(id, 45);
  const guardApp = await openApp(guard, "/requests");

  await pressButton(guardApp, "Call B12");

  await expect(guardApp.getByRole("button", { name: "Call Ada Okafor" })).toBeVisible();
});

test("acceptance 6: a request without an answer times out after 5 minutes", async ({
  estate,
  openApp,
}) => {
  const guard = await estate.addGuard();
  const { id } = await createEntryRequest(guard, await estate.addResident());
  const guardApp = await openApp(guard, "/requests");
  await findText(guardApp, "Sani Bello").waitFor();

  await backdateEntryRequest(id, 300);

  await expect(findText(guardApp, "No answer")).toBeVisible();
  expect(await guard.api.get(`/entry-requests/${id}`)).toMatchObject({ status: "timedOut" });
});
