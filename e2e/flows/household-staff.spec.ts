import {
  fillField,
  findText,
  pressButton,
  pressSheetButton,
  selectOption,
} from "../support/actions";
import { expect, test } from "../support/fixtures";
import { createApprovedStaff, disconnectGate, typePasscode } from "../support/gate";

test("a resident registers a driver, and gets the passcode once the manager approves", async ({
  estate,
  openApp,
}) => {
  const residentApp = await openApp(await estate.addResident(), "/household-staff");
  const managerApp = await openApp(estate.manager, "/people");

  await pressButton(residentApp, "Register staff");
  await fillField(residentApp, "Full name", "Sunday Okon");
  await selectOption(residentApp, "Driver");
  await residentApp.getByRole("checkbox", { name: "Sat" }).click();
  await pressButton(residentApp, "Send for approval");
  await expect(findText(managerApp, "Mon to Sat")).toBeVisible();
  await pressButton(managerApp, "Approve Sunday Okon");

  await expect(findText(residentApp, /^\d{3} \d{3}$/)).toBeVisible();
});

test("household staff are admitted offline", async ({ estate, openApp }) => {
  const staff = await createApprovedStaff(await estate.addResident(), estate.manager);
  const guardApp = await openApp(await estate.addGuard());
  await disconnectGate(guardApp);

  await typePasscode(guardApp, String(staff.code));

  await expect(findText(guardApp, "Valid pass")).toBeVisible();
});

test("revoked household staff are rejected", async ({ estate, openApp }) => {
  const resident = await estate.addResident();
  const staff = await createApprovedStaff(resident, estate.manager);
  const residentApp = await openApp(resident, `/household-staff/${staff.id}`);
  const guardApp = await openApp(await estate.addGuard());
  await pressButton(residentApp, "Revoke pass");
  await pressSheetButton(residentApp, "Revoke pass");
  await expect(findText(residentApp, "Revoked")).toBeVisible();

  await typePasscode(guardApp, String(staff.code));

  await expect(findText(guardApp, "Cancelled")).toBeVisible();
});
