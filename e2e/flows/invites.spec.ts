import { randomUUID } from "node:crypto";

import { fillField, findText, pressButton, pressSheetButton, selectTab } from "../support/actions";
import { listSentMessages } from "../support/api";
import { API_URL } from "../support/environment";
import { generatePhone } from "../support/estate";
import { expect, test } from "../support/fixtures";
import { createInvite, getRelativeInstant, scanQrCode, typePasscode } from "../support/gate";

test("acceptance 2: the guard admits a guest by passcode, and the invite is used", async ({
  estate,
  openApp,
}) => {
  const residentApp = await openApp(await estate.addResident());
  const guardApp = await openApp(await estate.addGuard());
  await pressButton(residentApp, "Guest");
  await fillField(residentApp, "Guest's name", "Chidi Eze");
  await pressButton(residentApp, "Create invite");
  const passcode = await findText(residentApp, /^\d{3} \d{3}$/).innerText();

  await typePasscode(guardApp, passcode.replace(" ", ""));
  await expect(findText(guardApp, "Valid pass")).toBeVisible();
  await pressButton(guardApp, "Record entry");
  await expect(findText(guardApp, "Entry recorded")).toBeVisible();
  await pressButton(residentApp, "Back");
  await selectTab(residentApp, "Visitors");

  await expect(findText(residentApp, "Used")).toBeVisible();
});

test("acceptance 3: a used passcode is rejected", async ({ estate, openApp }) => {
  const invite = await createInvite(await estate.addResident());
  const guard = await estate.addGuard();
  await guard.api.post("/entries", { id: randomUUID(), inviteId: invite.id, method: "code" });
  const guardApp = await openApp(guard);

  await typePasscode(guardApp, invite.code);

  await expect(findText(guardApp, "Already used")).toBeVisible();
});

test("acceptance 4: a QR code whose window ended a minute ago is rejected", async ({
  estate,
  openApp,
}) => {
  const invite = await createInvite(await estate.addResident(), {
    validTo: getRelativeInstant(-1),
  });
  const guardApp = await openApp(await estate.addGuard());

  await scanQrCode(guardApp, invite.qrToken);

  await expect(findText(guardApp, "Expired")).toBeVisible();
});

test("the resident finds a finished visit in the log by its plate", async ({ estate, openApp }) => {
  const resident = await estate.addResident();
  const invite = await createInvite(resident);
  const guardApp = await openApp(await estate.addGuard());
  await typePasscode(guardApp, invite.code);
  await fillField(guardApp, "Vehicle plate", "LND123AB");
  await pressButton(guardApp, "Record entry");
  await selectTab(guardApp, "On premises");
  await pressButton(guardApp, "Record exit for Chidi Eze");
  await expect(findText(guardApp, "No visitors inside")).toBeVisible();
  const residentApp = await openApp(resident, "/visitors");

  await selectTab(residentApp, "Log");
  await fillField(residentApp, "Vehicle plate", "KJA");
  await expect(findText(residentApp, "Nothing matches")).toBeVisible();
  await fillField(residentApp, "Vehicle plate", "lnd 123-ab");

  await expect(findText(residentApp, / to .* · LND123AB/)).toBeVisible();
  await expect(findText(residentApp, "Code · Guard Musa")).toBeVisible();
});

test("the link in the guest's SMS opens the visitor's page", async ({ estate, openApp }) => {
  const guestPhone = generatePhone();
  const invite = await createInvite(await estate.addResident(), { guestPhone });
  await expect.poll(() => listSentMessages(guestPhone)).toHaveLength(1);
  const [sms] = await listSentMessages(guestPhone);

  const visitorPage = await openApp(null, sms?.body.split(" ").at(-1));

  await expect(findText(visitorPage, invite.code)).toBeVisible();
});

test("Record entry is rejected when the resident cancels after the check", async ({
  estate,
  openApp,
}) => {
  const resident = await estate.addResident();
  const invite = await createInvite(resident);
  const guardApp = await openApp(await estate.addGuard());
  await typePasscode(guardApp, invite.code);
  await expect(findText(guardApp, "Valid pass")).toBeVisible();
  const residentApp = await openApp(resident, `/invites/${invite.id}`);
  await pressButton(residentApp, "Cancel invite");
  await pressSheetButton(residentApp, "Cancel invite");
  await expect(findText(residentApp, "Cancelled")).toBeVisible();

  await pressButton(guardApp, "Record entry");

  await expect(findText(guardApp, "Cancelled")).toBeVisible();
});

test("a cold start shows the cached invites while the server is unreachable", async ({
  estate,
  openApp,
}) => {
  const resident = await estate.addResident();
  await createInvite(resident);
  const app = await openApp(resident, "/visitors");
  await expect
    .poll(() => app.evaluate(() => localStorage.getItem("account:queries")))
    .toContain("Chidi Eze");
  await app.route(`${API_URL}/**`, (route) => route.abort());

  await app.reload();

  await expect(findText(app, /You're offline\. Last updated/)).toBeVisible();
  await expect(findText(app, "Chidi Eze")).toBeVisible();
});
