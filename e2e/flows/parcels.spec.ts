import { randomUUID } from "node:crypto";

import type { ParcelResponse } from "@/lib/api/types";

import { fillField, findText, pressButton, pressSheetButton } from "../support/actions";
import type { Account } from "../support/api";
import { createEntryRequest } from "../support/entry-requests";
import { expect, test } from "../support/fixtures";

const PHOTO_PATH = "apps/mobile/assets/images/icon.png";

async function createParcelPath(guard: Account, resident: Account): Promise<string> {
  const body = { id: randomUUID(), unitId: resident.user.unitId };
  return `/parcels/${(await guard.api.post<ParcelResponse>("/parcels", body)).id}`;
}

test("a delivery left at the gate is released against the household's code", async ({
  estate,
  openApp,
}) => {
  const [resident, guard] = [await estate.addResident(), await estate.addGuard()];
  await createEntryRequest(guard, resident);
  const [guardApp, residentApp] = [await openApp(guard), await openApp(resident)];
  await pressButton(residentApp, "Leave it at the gate");
  await fillField(guardApp, "What is it? (optional)", "Jumia box");
  await pressButton(guardApp, "Record and notify");
  await residentApp.goto("/parcels");
  await pressButton(residentApp, /Jumia box/);
  const code = await findText(residentApp, /^\d{3} \d{3}$/).innerText();

  await guardApp.goto("/parcels");
  await pressButton(guardApp, /B12 · Jumia box/);
  await fillField(guardApp, "Collection code", code);
  await pressButton(guardApp, "Release parcel");

  await expect(findText(residentApp, "This parcel is no longer at the gate.")).toBeVisible();
});

test("the household sees the photo that the guard took", async ({ estate, openApp }) => {
  const residentApp = await openApp(await estate.addResident(), "/parcels");
  const guardApp = await openApp(await estate.addGuard(), "/parcels");
  await pressButton(guardApp, "Record a parcel");
  await pressButton(guardApp, /^Unit/);
  await pressSheetButton(guardApp, /B12/);
  const fileChooser = guardApp.waitForEvent("filechooser");
  await pressButton(guardApp, "Camera");
  await (await fileChooser).setFiles(PHOTO_PATH);

  await pressButton(guardApp, "Record and notify");
  await findText(guardApp, "B12 · Parcel").waitFor();
  await pressButton(residentApp, /At the gate/);

  await expect(residentApp.getByRole("button", { name: "Photo 1" })).toBeVisible();
});

test("a manager closes a parcel, and the household sees why", async ({ estate, openApp }) => {
  const resident = await estate.addResident();
  const path = await createParcelPath(await estate.addGuard(), resident);
  const residentApp = await openApp(resident, path);
  const managerApp = await openApp(estate.manager, path);

  await pressButton(managerApp, "Close without a code");
  await fillField(managerApp, "Reason", "Returned to sender");
  await pressSheetButton(managerApp, "Close parcel");

  await expect(findText(residentApp, "Returned to sender")).toBeVisible();
});
