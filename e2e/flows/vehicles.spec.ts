import { randomUUID } from "node:crypto";

import { fillField, findText, pressButton, pressSheetButton, selectTab } from "../support/actions";
import { expect, test } from "../support/fixtures";

test("the guard finds the unit of a listed plate in another spacing", async ({
  estate,
  openApp,
}) => {
  const residentApp = await openApp(await estate.addResident(), "/vehicles");
  await pressButton(residentApp, "Add a vehicle");
  await fillField(residentApp, "Vehicle plate", "lnd 123 ab");
  await pressButton(residentApp, "Save vehicle");
  await findText(residentApp, "LND 123 AB").waitFor();
  const guardApp = await openApp(await estate.addGuard(), "/vehicle-lookup");

  await fillField(guardApp, "Vehicle plate", "LND-123AB");
  await pressButton(guardApp, "Look up");

  await expect(findText(guardApp, "B12")).toBeVisible();
});

test("an unlisted plate starts an entry request", async ({ estate, openApp }) => {
  const guardApp = await openApp(await estate.addGuard(), "/vehicle-lookup");
  await fillField(guardApp, "Vehicle plate", "KJA 482 XY");
  await pressButton(guardApp, "Look up");

  await pressButton(guardApp, "New walk-in");

  await expect(guardApp.getByLabel("Vehicle plate (optional)")).toHaveValue("KJA 482 XY");
});

test("an entry request from the lookup returns to the guard's own tabs", async ({
  estate,
  openApp,
}) => {
  await estate.addResident();
  const guardApp = await openApp(await estate.addGuard());
  await selectTab(guardApp, "More");
  await pressButton(guardApp, "Look up a plate");
  await fillField(guardApp, "Vehicle plate", "KJA 482 XY");
  await pressButton(guardApp, "Look up");
  await pressButton(guardApp, "New walk-in");
  await fillField(guardApp, "Visitor's name", "Sani Bello");
  await pressButton(guardApp, /^Unit:/);
  await pressSheetButton(guardApp, /B12/);

  await pressButton(guardApp, "Ask the resident");

  await expect(findText(guardApp, "Guest · B12 · KJA 482 XY")).toBeVisible();
  await expect(guardApp.getByRole("tablist", { includeHidden: true })).toHaveCount(1);
});

test("a resident removes a vehicle", async ({ estate, openApp }) => {
  const resident = await estate.addResident();
  await resident.api.post("/vehicles", { id: randomUUID(), plate: "LND 123 AB" });
  const residentApp = await openApp(resident, "/vehicles");

  await pressButton(residentApp, "Remove LND 123 AB");
  await pressSheetButton(residentApp, "Remove vehicle");

  await expect(findText(residentApp, "No vehicles yet")).toBeVisible();
});
