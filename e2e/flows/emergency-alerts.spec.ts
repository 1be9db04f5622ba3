import type { Page } from "@playwright/test";

import { fillField, findText, pressButton, pressSheetButton } from "../support/actions";
import { sendAlert } from "../support/emergency-alerts";
import { setEstatePhones } from "../support/estate-phones";
import { expect, test } from "../support/fixtures";

async function holdSendButton(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Send alert" }).hover();
  const request = page.waitForRequest((candidate) => candidate.url().endsWith("/emergency-alerts"));
  await page.mouse.down();
  await request;
  await page.mouse.up();
}

test("a resident sends an alert and sees which guard acknowledged it", async ({
  estate,
  openApp,
}) => {
  const guardApp = await openApp(await estate.addGuard());
  const residentApp = await openApp(await estate.addResident(), "/emergency-alerts/new?kind=fire");

  await holdSendButton(residentApp);
  await expect(findText(residentApp, "Sent, not seen yet")).toBeVisible();
  await expect(guardApp.getByRole("dialog")).toContainText(/Fire.*B12.*Call Ada/);
  await pressButton(guardApp, "Acknowledge");

  await expect(findText(residentApp, "Acknowledged by Musa")).toBeVisible();
});

test("an acknowledgement closes the alert on the other responders' phones", async ({
  estate,
  openApp,
}) => {
  const managerApp = await openApp(estate.manager, "/settings");
  const guardApp = await openApp(await estate.addGuard());
  await sendAlert(await estate.addResident());
  await findText(guardApp, "Medical emergency").waitFor();

  await pressButton(managerApp, "Acknowledge");

  await expect(findText(guardApp, "Medical emergency")).toBeHidden();
});

test("an alert covers an open sheet, which stays hidden behind the alert's screen", async ({
  estate,
  openApp,
}) => {
  const guardApp = await openApp(await estate.addGuard(), "/entry-requests/new");
  await pressButton(guardApp, /^Unit:/);
  await sendAlert(await estate.addResident());

  await pressButton(guardApp, "Acknowledge");

  await expect(guardApp.getByRole("button", { name: "Resolve alert" })).toBeVisible();
  await expect(guardApp.getByRole("dialog")).toBeHidden();
});

test("an alert that was sent while the guard was offline appears on reconnection", async ({
  estate,
  openApp,
}) => {
  const guardApp = await openApp(await estate.addGuard());
  await guardApp.waitForLoadState("networkidle");
  await guardApp.context().setOffline(true);
  await sendAlert(await estate.addResident());

  await guardApp.context().setOffline(false);

  await expect(findText(guardApp, "Medical emergency")).toBeVisible();
});

test("an unacknowledged alert is still shown after a restart", async ({ estate, openApp }) => {
  await sendAlert(await estate.addResident());
  const guardApp = await openApp(await estate.addGuard());
  await findText(guardApp, "Medical emergency").waitFor();

  await guardApp.reload();

  await expect(findText(guardApp, "Medical emergency")).toBeVisible();
});

test("a cancellation closes the alert on the guard's phone", async ({ estate, openApp }) => {
  const resident = await estate.addResident();
  const residentApp = await openApp(
    resident,
    `/emergency-alerts/${(await sendAlert(resident)).id}`,
  );
  const guardApp = await openApp(await estate.addGuard());
  await findText(guardApp, "Medical emergency").waitFor();

  await pressButton(residentApp, "Cancel alert");
  await pressSheetButton(residentApp, "Cancel alert");

  await expect(findText(guardApp, "Medical emergency")).toBeHidden();
});

test("the resident finds the guard's resolution note in the history", async ({
  estate,
  openApp,
}) => {
  const resident = await estate.addResident();
  await sendAlert(resident);
  const guardApp = await openApp(await estate.addGuard());
  const residentApp = await openApp(resident, "/emergency-alerts");

  await pressButton(guardApp, "Acknowledge");
  await pressButton(guardApp, "Resolve alert");
  await fillField(guardApp, "What happened?", "The ambulance came.");
  await pressSheetButton(guardApp, "Resolve alert");
  await pressButton(residentApp, /Medical.*Resolved/);

  await expect(findText(residentApp, "The ambulance came.")).toBeVisible();
});

test("an offline resident sees Not sent and can still call", async ({ estate, openApp }) => {
  await setEstatePhones(estate);
  const residentApp = await openApp(await estate.addResident(), "/emergency-alerts/new?kind=fire");
  await residentApp.waitForLoadState("networkidle");
  await residentApp.context().setOffline(true);

  await holdSendButton(residentApp);

  await expect(findText(residentApp, "Not sent")).toBeVisible();
  await expect(residentApp.getByRole("button", { name: /^Call/, disabled: false })).toHaveCount(2);
});
