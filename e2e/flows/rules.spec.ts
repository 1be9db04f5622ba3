import type { Page } from "@playwright/test";

import { fillField, findText, pressButton } from "../support/actions";
import { expect, test } from "../support/fixtures";

async function fillSection(page: Page, number: number, title: string): Promise<void> {
  await fillField(page, `Heading of section ${number}`, title);
  await fillField(page, `Text of section ${number}`, `The rule about ${title}.`);
}

test("a resident reads the sections in the order that the manager chose", async ({
  estate,
  openApp,
}) => {
  const residentApp = await openApp(await estate.addResident(), "/rules");
  const managerApp = await openApp(estate.manager, "/rules");
  await pressButton(managerApp, "Write the rules");
  await fillSection(managerApp, 1, "Visitors");
  await pressButton(managerApp, "Add a section");
  await fillSection(managerApp, 2, "Parking");

  await pressButton(managerApp, "Move section 2 up");
  await pressButton(managerApp, "Publish rules");

  await expect(residentApp.getByRole("heading", { name: /^\d/ })).toHaveText([
    "1. Parking",
    "2. Visitors",
  ]);
  await expect(findText(managerApp, /^Last updated/)).toBeVisible();
});

test("the second of two managers is told, and neither loses text", async ({ estate, openApp }) => {
  const secondManager = await estate.addUser({ role: "manager", name: "Bisi Alade" });
  const firstApp = await openApp(estate.manager, "/rules");
  const secondApp = await openApp(secondManager, "/rules/edit");
  await fillSection(secondApp, 1, "Parking");
  await pressButton(firstApp, "Edit rules");
  await fillSection(firstApp, 1, "Visitors");
  await pressButton(firstApp, "Publish rules");

  await expect(findText(secondApp, /^Another manager has just changed/)).toBeVisible();
  await pressButton(secondApp, "Bring in their changes");
  await pressButton(secondApp, "Publish rules");

  await expect(firstApp.getByRole("heading", { name: /^\d/ })).toHaveText([
    "1. Parking",
    "2. Visitors",
  ]);
});
