import {
  fillField,
  findText,
  pressButton,
  pressSheetButton,
  selectOption,
  selectTab,
  submitSignIn,
} from "../support/actions";
import { chargeAllUnits } from "../support/billing";
import { generatePhone } from "../support/estate";
import { expect, test } from "../support/fixtures";

test("a new applicant appears in the open queue", async ({ estate, openApp }) => {
  const managerApp = await openApp(estate.manager, "/people");
  await expect(findText(managerApp, "Nobody is waiting")).toBeVisible();

  await estate.addApplicant();

  await expect(findText(managerApp, "Bola Adebayo")).toBeVisible();
});

test("a guard signs in with the code that the manager issued", async ({ estate, openApp }) => {
  const { user: guard } = await estate.addGuard();
  const managerApp = await openApp(estate.manager, `/users/${guard.id}`);
  await pressButton(managerApp, /^Give a sign-in code/);
  const code = await findText(managerApp, /^\d{3} \d{3}$/).innerText();
  const guardApp = await openApp(null);

  await pressButton(guardApp, "I have a code from the office");
  await fillField(guardApp, "Your phone number or e-mail", String(guard.phone));
  await fillField(guardApp, "6-digit code", code);
  await pressSheetButton(guardApp, "Sign in");

  await expect(guardApp.getByRole("button", { name: "Scan a pass" })).toBeVisible();
});

test("a guard's app returns to sign-in when their sessions are revoked", async ({
  estate,
  openApp,
}) => {
  const guard = await estate.addGuard();
  const guardApp = await openApp(guard);
  const managerApp = await openApp(estate.manager, `/users/${guard.user.id}`);

  await pressButton(managerApp, /^Sign out everywhere/);
  await pressSheetButton(managerApp, "Sign out everywhere");

  await expect(guardApp.getByRole("button", { name: "Send code" })).toBeVisible();
});

test("a former member registers again after a move-out", async ({ estate, openApp }) => {
  const resident = await estate.addResident();
  const residentApp = await openApp(resident);
  const managerApp = await openApp(estate.manager, "/people?section=units");

  await pressButton(managerApp, /^B12/);
  await pressButton(managerApp, /^Move everyone out/);
  await pressSheetButton(managerApp, "Move out");
  await pressButton(residentApp, "Join an estate");
  await fillField(residentApp, "Unit", "C4");
  await pressButton(residentApp, "Ask to join");

  await expect(findText(residentApp, "Waiting for the estate office")).toBeVisible();
});

test("the Owing list names a household after its move-out", async ({ estate, openApp }) => {
  await estate.addResident();
  await chargeAllUnits(estate);
  const app = await openApp(estate.manager, "/billing");
  await findText(app, "Ada Okafor").waitFor();

  await selectTab(app, "People");
  await selectOption(app, "Units");
  await pressButton(app, /^B12/);
  await pressButton(app, /^Move everyone out/);
  await pressSheetButton(app, "Move out");
  await pressButton(app, "Back");
  await selectTab(app, "Billing");

  await expect(findText(app, "Former: Ada Okafor")).toBeVisible();
});

test("a vacant unit's first resident starts without its charges", async ({ estate, openApp }) => {
  const unit = await estate.addUnit("A1");
  await chargeAllUnits(estate);
  const managerApp = await openApp(estate.manager, `/units/${unit.id}`);

  await pressButton(managerApp, "Add a resident");
  await fillField(managerApp, "Full name", "Kunle Balogun");
  await fillField(managerApp, "Phone number", generatePhone());
  await pressButton(managerApp, "Add resident");
  await pressSheetButton(managerApp, "Start them with nothing owed");

  await expect(findText(managerApp, "Owes nothing")).toBeVisible();
});

test("a moved resident's app shows the new unit", async ({ estate, openApp }) => {
  const resident = await estate.addResident();
  await estate.addUnit("C4");
  const residentApp = await openApp(resident);
  const managerApp = await openApp(estate.manager, `/users/${resident.user.id}`);

  await pressButton(managerApp, "Move to another unit");
  await pressButton(managerApp, /^New unit/);
  await pressSheetButton(managerApp, /^C4/);
  await pressButton(managerApp, "Move resident");

  await expect(findText(residentApp, `${estate.name} · C4`)).toBeVisible();
});

test("a manager changes a worker's trade", async ({ estate, openApp }) => {
  const worker = await estate.addUser({ role: "worker", name: "Tunde Bakare", trade: "plumbing" });
  const managerApp = await openApp(estate.manager, `/users/${worker.user.id}`);

  await pressButton(managerApp, "Edit details");
  await selectOption(managerApp, "Carpenter");
  await pressButton(managerApp, "Save");

  await expect(findText(managerApp, "Worker · Carpenter")).toBeVisible();
});

test("a renamed unit appears in the audit log", async ({ estate, openApp }) => {
  const managerApp = await openApp(estate.manager, `/units/${(await estate.addUnit("A1")).id}`);

  await pressButton(managerApp, "Rename unit");
  await fillField(managerApp, "Unit name", "Villa 1");
  await pressButton(managerApp, "Save");
  await findText(managerApp, "Villa 1").waitFor();
  await managerApp.goto("/audit-log");

  await expect(findText(managerApp, "A1 → Villa 1")).toBeVisible();
});

test("a deleted account's phone number signs in as a new user", async ({ estate, openApp }) => {
  const applicant = await estate.addApplicant();
  const app = await openApp(applicant);

  await pressButton(app, /^Privacy/);
  await pressButton(app, /^Delete my account/);
  await pressSheetButton(app, "Delete for good");
  await submitSignIn(app, String(applicant.user.phone));

  await expect(findText(app, "Join your estate")).toBeVisible();
});
