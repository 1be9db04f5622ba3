import { randomUUID } from "node:crypto";

import { findText, pressButton, pressSheetButton, selectTab } from "../support/actions";
import { expect, test } from "../support/fixtures";
import { createInvite, disconnectGate, typePasscode } from "../support/gate";

test("a resident messages the guard who started a shift", async ({ estate, openApp }) => {
  const residentApp = await openApp(await estate.addResident(), "/on-duty");
  const guardApp = await openApp(await estate.addGuard(), "/shift");

  await pressButton(guardApp, "Start shift");
  await pressButton(residentApp, "Message Musa Ibrahim");
  await residentApp.getByRole("textbox").fill("My taxi is on its way.");
  await pressButton(residentApp, "Send");
  await guardApp.goto("/conversations");

  await expect(findText(guardApp, "My taxi is on its way.")).toBeVisible();
});

test("ending a shift shows the handover and takes the guard off duty", async ({
  estate,
  openApp,
}) => {
  const [resident, guard] = [await estate.addResident(), await estate.addGuard()];
  const invite = await createInvite(resident);
  await guard.api.post("/shifts", { id: randomUUID() });
  await guard.api.post("/entries", { id: randomUUID(), inviteId: invite.id, method: "code" });
  await guard.api.post("/parcels", { id: randomUUID(), unitId: resident.user.unitId });
  const residentApp = await openApp(resident, "/on-duty");
  const guardApp = await openApp(guard, "/shift");

  await pressButton(guardApp, "End shift");
  await expect(guardApp.getByRole("dialog")).toContainText(/1 visitor inside.*1 parcel held/);
  await pressSheetButton(guardApp, "End shift");

  await expect(findText(residentApp, "No guard has started a shift")).toBeVisible();
});

test("the handover counts an entry that was recorded offline", async ({ estate, openApp }) => {
  const invite = await createInvite(await estate.addResident());
  const guardApp = await openApp(await estate.addGuard(), "/shift");
  await pressButton(guardApp, "Start shift");
  await pressButton(guardApp, "Back");
  await disconnectGate(guardApp);
  await typePasscode(guardApp, invite.code);
  await pressButton(guardApp, "Record entry");

  await selectTab(guardApp, "More");
  await pressButton(guardApp, /^My shift/);

  await expect(findText(guardApp, "1 entry or exit not synced")).toBeVisible();
});
