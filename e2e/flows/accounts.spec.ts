import {
  fillField,
  findText,
  pressButton,
  pressSheetButton,
  selectOption,
  selectTab,
  submitSignIn,
} from "../support/actions";
import { generatePhone } from "../support/estate";
import { expect, test } from "../support/fixtures";
import { createInvite } from "../support/gate";

test("acceptance 1: a new user waits, and appears in the manager's queue", async ({
  estate,
  openApp,
}) => {
  const applicantApp = await openApp(null);

  await submitSignIn(applicantApp, generatePhone());
  await pressButton(applicantApp, "Estate: Choose your estate");
  await fillField(applicantApp, "Search estates", estate.name);
  await pressButton(applicantApp, estate.name);
  await fillField(applicantApp, "Full name", "Bola Adebayo");
  await fillField(applicantApp, "Unit", "B12");
  await pressButton(applicantApp, "Ask to join");

  await expect(findText(applicantApp, "Waiting for the estate office")).toBeVisible();
  await expect(findText(await openApp(estate.manager, "/people"), "Bola Adebayo")).toBeVisible();
});

test("the waiting screen opens Home once the manager creates the unit and verifies", async ({
  estate,
  openApp,
}) => {
  const applicantApp = await openApp(await estate.addApplicant());
  const managerApp = await openApp(estate.manager, "/people");

  await pressButton(managerApp, "Choose the unit for Bola Adebayo");
  await fillField(managerApp, "Search, or type a new unit", "B12");
  await pressButton(managerApp, "Create unit B12");
  await pressButton(managerApp, "Verify Bola Adebayo");

  await expect(findText(applicantApp, `${estate.name} · B12`)).toBeVisible();
});

test("a rejected applicant sees the manager's reason", async ({ estate, openApp }) => {
  const applicantApp = await openApp(await estate.addApplicant());
  const managerApp = await openApp(estate.manager, "/people");

  await pressButton(managerApp, "Reject Bola Adebayo");
  await fillField(managerApp, "Reason", "Not on the lease");
  await pressSheetButton(managerApp, "Reject");

  await expect(findText(applicantApp, "Not on the lease")).toBeVisible();
});

test("a rejected applicant is pending after applying again", async ({ estate, openApp }) => {
  const applicant = await estate.addApplicant();
  await estate.manager.api.post(`/users/${applicant.user.id}/reject`, { reason: "Wrong unit" });
  const applicantApp = await openApp(applicant);

  await pressButton(applicantApp, "Ask again");
  await fillField(applicantApp, "Unit", "C4");
  await pressButton(applicantApp, "Ask to join");

  await expect(findText(applicantApp, "Waiting for the estate office")).toBeVisible();
});

test("a guard whom the manager added signs in to the gate", async ({ estate, openApp }) => {
  const phone = generatePhone();
  const managerApp = await openApp(estate.manager, "/people");
  await selectOption(managerApp, "Staff");
  await pressButton(managerApp, "Add a guard");
  await fillField(managerApp, "Full name", "Peter Audu");
  await fillField(managerApp, "Phone number", phone);
  await pressButton(managerApp, "Add guard");
  await expect(findText(managerApp, "Peter Audu")).toBeVisible();
  const guardApp = await openApp(null);

  await submitSignIn(guardApp, phone);

  await expect(guardApp.getByRole("button", { name: "Scan a pass" })).toBeVisible();
});

test("a suspended resident loses access at their next request", async ({ estate, openApp }) => {
  const resident = await estate.addResident();
  const managerApp = await openApp(estate.manager, `/users/${resident.user.id}`);

  await pressButton(managerApp, /^Suspend/);
  await pressSheetButton(managerApp, "Suspend");
  await expect(findText(managerApp, "Suspended")).toBeVisible();

  await expect(findText(await openApp(resident), "Your account is suspended")).toBeVisible();
});

test("no data of the previous user remains after another signs in", async ({ estate, openApp }) => {
  const resident = await estate.addResident();
  const nextResident = await estate.addResident("Kunle Balogun", "C4");
  await createInvite(resident);
  const app = await openApp(resident);
  const readStorage = () => app.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain("Chidi Eze");

  await pressButton(app, "Settings");
  await pressButton(app, "Sign out");
  await pressSheetButton(app, "Sign out");
  await submitSignIn(app, String(nextResident.user.phone));
  await selectTab(app, "Visitors");

  await expect(findText(app, "No guests yet")).toBeVisible();
  expect(await readStorage()).not.toMatch(new RegExp(`Chidi|Okafor|${resident.user.id}`));
});
