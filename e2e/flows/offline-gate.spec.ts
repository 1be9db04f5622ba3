import { randomUUID } from "node:crypto";

import type { EntryPage } from "@/lib/api/types";

import {
  fillField,
  findText,
  pressButton,
  pressSheetButton,
  selectOption,
  selectTab,
} from "../support/actions";
import { type Account, listSentMessages } from "../support/api";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";
import {
  createInvite,
  disconnectGate,
  getRelativeInstant,
  scanQrCode,
  typePasscode,
  waitForGateCache,
} from "../support/gate";

async function listPushTitles({ user }: Account): Promise<string[]> {
  return (await listSentMessages(user.id)).map(({ title }) => title);
}

test("acceptance 12: an offline scan is queued, and is in the log after reconnecting", async ({
  estate,
  openApp,
}) => {
  const resident = await estate.addResident();
  const invite = await createInvite(resident);
  const residentApp = await openApp(resident, "/visitors?section=log");
  const guardApp = await openApp(await estate.addGuard());
  await disconnectGate(guardApp);

  await scanQrCode(guardApp, invite.qrToken);
  await pressButton(guardApp, "Record entry");
  await pressButton(guardApp, "Type the passcode");
  await expect(findText(guardApp, "Offline · 1 waiting to sync")).toBeVisible();
  await expect(findText(residentApp, "No visits yet")).toBeVisible();
  await guardApp.context().setOffline(false);

  await expect(findText(residentApp, /QR · Guard Musa/)).toBeVisible();
  await expect(findText(guardApp, "Online · Ready for offline use")).toBeVisible();
  await expect.poll(() => listPushTitles(resident)).toContain("Chidi Eze has arrived");
});

test("an entry and its exit survive a cold start while the server is unreachable", async ({
  estate,
  openApp,
}) => {
  const invite = await createInvite(await estate.addResident());
  const guardApp = await openApp(await estate.addGuard());
  await waitForGateCache(guardApp);
  await guardApp.route(`${API_URL}/**`, (route) => route.abort());
  await guardApp.reload();

  await typePasscode(guardApp, invite.code);
  await pressButton(guardApp, "Record entry");
  await expect(findText(guardApp, "Offline · 1 waiting to sync")).toBeVisible();
  await guardApp.reload();
  await selectTab(guardApp, "On premises");
  await pressButton(guardApp, "Record exit for Chidi Eze");
  await expect(findText(guardApp, "No visitors inside")).toBeVisible();
  await guardApp.unrouteAll();
  await guardApp.reload();

  await expect
    .poll(async () => (await estate.manager.api.get<EntryPage>("/entries")).items)
    .toMatchObject([{ flagReason: null, outAt: expect.any(String) }]);
});

test.describe("on a phone whose zone is 3 hours behind the estate's", () => {
  test.use({ timezoneId: "America/Noronha" });

  test("an expired invite is rejected offline", async ({ estate, openApp }) => {
    const invite = await createInvite(await estate.addResident(), {
      validFrom: getRelativeInstant(-240),
      validTo: getRelativeInstant(-1),
    });
    const guardApp = await openApp(await estate.addGuard());
    await disconnectGate(guardApp);

    await typePasscode(guardApp, invite.code);

    await expect(findText(guardApp, "Expired")).toBeVisible();
  });
});

test("the socket brings a new invite to the cache", async ({ estate, openApp }) => {
  const resident = await estate.addResident();
  const guardApp = await openApp(await estate.addGuard());
  await waitForGateCache(guardApp);

  await createInvite(resident);

  await expect(findText(guardApp, "Online · 1 pass saved for offline use")).toBeVisible();
});

test("the manager reviews a single-entry invite that two gates admitted", async ({
  estate,
  openApp,
}) => {
  const invite = await createInvite(await estate.addResident());
  const otherGuard = await estate.addGuard("Peter Audu");
  const managerApp = await openApp(estate.manager, "/flagged-entries");
  const guardApp = await openApp(await estate.addGuard());
  await disconnectGate(guardApp);
  await otherGuard.api.post("/entries", { id: randomUUID(), inviteId: invite.id, method: "qr" });
  await typePasscode(guardApp, invite.code);
  await pressButton(guardApp, "Record entry");
  await expect(findText(guardApp, "Offline · 1 waiting to sync")).toBeVisible();
  await guardApp.context().setOffline(false);
  await expect(findText(managerApp, "Used twice")).toBeVisible();
  await expect(findText(managerApp, "Peter Audu")).toBeVisible();

  await pressButton(managerApp, "Mark Chidi Eze as reviewed");

  await expect(findText(managerApp, "Nothing to review")).toBeVisible();
});

test("the household is told of a manual entry that was recorded offline", async ({
  estate,
  openApp,
}) => {
  const resident = await estate.addResident();
  const guardApp = await openApp(await estate.addGuard());
  await disconnectGate(guardApp);

  await pressButton(guardApp, "Delivery");
  await fillField(guardApp, "Visitor's name", "Sani Bello");
  await pressButton(guardApp, "Unit: Choose a unit");
  await pressSheetButton(guardApp, "B12");
  await selectOption(guardApp, "Confirmed by phone");
  await pressButton(guardApp, "Record entry");
  await expect(findText(guardApp, "Offline · 1 waiting to sync")).toBeVisible();
  await guardApp.context().setOffline(false);

  await expect.poll(() => listPushTitles(resident)).toContain("The gate let in Sani Bello");
});
