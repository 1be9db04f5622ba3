import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import {
  fillField,
  findText,
  pressButton,
  pressSheetButton,
  submitSignIn,
} from "../support/actions";
import { chargeAllUnits } from "../support/billing";
import { generatePhone } from "../support/estate";
import { expect, test } from "../support/fixtures";
import { chooseRosterFile } from "../support/roster";

async function confirmImport(page: Page): Promise<void> {
  await pressButton(page, "Import");
  await pressButton(page, "Done");
}

async function addGuard(page: Page): Promise<void> {
  await pressButton(page, /^Add a guard/);
  await fillField(page, "Full name", "Musa Ibrahim");
  await fillField(page, "Phone number", generatePhone());
  await pressButton(page, "Add guard");
}

async function publishRules(page: Page): Promise<void> {
  await pressButton(page, /^Publish the rules/);
  await fillField(page, "Heading of section 1", "Visitors");
  await fillField(page, "Text of section 1", "Every visitor needs a pass.");
  await pressButton(page, "Publish rules");
}

async function issueDues(page: Page): Promise<void> {
  await pressButton(page, /^Issue the first dues/);
  await fillField(page, "What it's for", "Estate dues");
  await fillField(page, "Amount per unit (NGN)", "25,000");
  await pressButton(page, "Continue");
  await pressSheetButton(page, "Charge 2 units");
  await pressButton(page, "Back");
}

async function downloadText(page: Page, buttonName: string): Promise<string> {
  const download = page.waitForEvent("download");
  await pressButton(page, buttonName);
  return readFile(await (await download).path(), "utf8");
}

test("a manager sets up an empty estate, and an imported resident sees the dues", async ({
  estate,
  openApp,
}) => {
  test.slow();
  const phone = generatePhone();
  const managerApp = await openApp(estate.manager);
  await pressButton(managerApp, /^Import your residents/);
  await chooseRosterFile(managerApp, ["Unit;Name;Mobile", `A1;Temi Afolabi;${phone}`, "A2;;"]);
  await confirmImport(managerApp);
  await addGuard(managerApp);
  await publishRules(managerApp);
  await issueDues(managerApp);
  await expect(findText(managerApp, "4 of 5 steps done")).toBeVisible();
  const residentApp = await openApp(null);

  await submitSignIn(residentApp, phone);

  await expect(findText(residentApp, "₦25,000.00")).toBeVisible();
});

test("the preview identifies an error by its row number", async ({ estate, openApp }) => {
  const app = await openApp(estate.manager, "/roster-imports/new");

  await chooseRosterFile(app, ["Residents 2027", "Unit,Name,Phone", "A1,Sani Bello,2.34803E+12"]);

  await expect(findText(app, "Row 3")).toBeVisible();
  await expect(findText(app, /shortened the phone number to 2\.34803E\+12/)).toBeVisible();
});

test("an imported resident takes over vacancy charges when the manager chooses so", async ({
  estate,
  openApp,
}) => {
  await estate.addUnit("A1");
  await chargeAllUnits(estate);
  const app = await openApp(estate.manager, "/roster-imports/new");
  await chooseRosterFile(app, ["Unit,Name,Phone", `A1,Temi Afolabi,${generatePhone()}`]);
  await expect(findText(app, /^A1 was charged ₦25,000.00/)).toBeVisible();

  await app.getByRole("switch").check();
  await confirmImport(app);

  await app.goto("/billing");
  await expect(findText(app, "Temi Afolabi")).toBeVisible();
});

test("the template contains only the header row", async ({ estate, openApp }) => {
  const app = await openApp(estate.manager, "/roster-imports/new");

  const content = await downloadText(app, "Get a blank template");

  expect(content).toBe("\uFEFFUnit,Name,Phone,Email\r\n");
});

test("the export contains each resident's sign-in number", async ({ estate, openApp }) => {
  const { user } = await estate.addResident();
  const app = await openApp(estate.manager, "/roster-imports/new");

  const content = await downloadText(app, "Export current residents");

  expect(content).toContain(`\r\nB12,Ada Okafor,'${user.phone},\r\n`);
});
