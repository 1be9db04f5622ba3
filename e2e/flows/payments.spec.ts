import { readFile } from "node:fs/promises";

import type { ChargePage } from "@/lib/api/types";

import {
  fillField,
  findText,
  pressButton,
  pressSheetButton,
  selectOption,
  selectTab,
} from "../support/actions";
import { devApi } from "../support/api";
import {
  addChargedResident,
  findUnpaidCharge,
  hidePaymentGateway,
  pressCheckoutButton,
  startCheckout,
} from "../support/billing";
import { expect, test } from "../support/fixtures";

test("acceptance 7: a paid checkout pays the charge and appears in the history", async ({
  estate,
  openApp,
}) => {
  const resident = await addChargedResident(estate);
  const app = await openApp(resident, "/payments");

  await pressButton(app, "Pay Estate dues");
  await pressCheckoutButton(app, "Pay ₦25,000.00");
  await expect(findText(app, "Receipt 000001")).toBeVisible();
  await pressButton(app, "Back");
  await selectTab(app, "History");

  const [charge] = (await resident.api.get<ChargePage>("/charges")).items;
  expect(charge?.status).toBe("paid");
  await expect(findText(app, String(charge?.paymentRef))).toBeVisible();
});

test("acceptance 8: a closed checkout leaves the charge unpaid and the history empty", async ({
  estate,
  openApp,
}) => {
  const app = await openApp(await addChargedResident(estate), "/payments");
  await pressButton(app, "Pay Estate dues");

  await pressButton(app, "Close");

  await expect(findText(app, "Unpaid")).toBeVisible();
  await selectTab(app, "History");
  await expect(findText(app, "No payments yet")).toBeVisible();
});

test("a declined card can be followed by a successful payment", async ({ estate, openApp }) => {
  const app = await openApp(await addChargedResident(estate), "/payments");
  await pressButton(app, "Pay Estate dues");
  await pressCheckoutButton(app, "Decline the card");
  await expect(findText(app, "Payment failed")).toBeVisible();

  await pressButton(app, "See what's due");
  await pressButton(app, "Pay Estate dues");
  await pressCheckoutButton(app, "Pay ₦25,000.00");

  await expect(findText(app, "Receipt 000001")).toBeVisible();
});

test("a confirming payment becomes a receipt when its webhook arrives", async ({
  estate,
  openApp,
}) => {
  const resident = await addChargedResident(estate);
  const { reference } = await startCheckout(resident);
  await devApi.post(`/dev/payments/${reference}`, { status: "processing" });
  const app = await openApp(resident, "/payments");
  await pressButton(app, "Continue paying Estate dues");
  await pressButton(app, "Close");
  await expect(findText(app, /no need to pay again/)).toBeVisible();

  await devApi.post(`/dev/payments/${reference}`, { status: "success" });

  await expect(findText(app, "Receipt 000001")).toBeVisible();
});

test("without a gateway, the manager confirms a reported transfer", async ({
  estate,
  createPhone,
  openApp,
}) => {
  const managerApp = await openApp(estate.manager, "/estate-settings/edit");
  await fillField(managerApp, "Bank", "Lagoon Bank");
  await fillField(managerApp, "Account name", "Palm Grove");
  await fillField(managerApp, "Account number", "0123456789");
  await pressButton(managerApp, "Save");
  await expect(findText(managerApp, "Settings saved")).toBeVisible();
  const residentApp = await createPhone(await addChargedResident(estate));
  await hidePaymentGateway(residentApp);
  await residentApp.goto("/payments");

  await pressButton(residentApp, "Pay Estate dues");
  await expect(findText(residentApp, "0123456789")).toBeVisible();
  await fillField(residentApp, "Transfer reference", "FT123");
  await pressButton(residentApp, "I've sent the money");
  await expect(findText(residentApp, "Transfer reported")).toBeVisible();
  await managerApp.goto("/billing?section=review");
  await pressButton(managerApp, "Confirm");
  await pressSheetButton(managerApp, "Confirm");

  await expect(findText(residentApp, "Receipt 000001")).toBeVisible();
});

test("a charge for all units reaches a resident's open screen", async ({ estate, openApp }) => {
  const residentApp = await openApp(await estate.addResident(), "/payments");
  await estate.addUnit("C4");
  const managerApp = await openApp(estate.manager, "/billing");
  await pressButton(managerApp, "New charge");
  await fillField(managerApp, "What it's for", "Security levy");
  await fillField(managerApp, "Amount per unit (NGN)", "19.99");
  await selectOption(managerApp, "Monthly");
  await pressButton(managerApp, "Continue");
  await expect(findText(managerApp, "₦39.98")).toBeVisible();

  await pressSheetButton(managerApp, "Charge 2 units");

  await expect(findText(managerApp, "Owing · 2")).toBeVisible();
  await expect(findText(residentApp, "Security levy")).toBeVisible();
});

test("reversing a recorded cash payment returns the charge to unpaid", async ({
  estate,
  openApp,
}) => {
  await addChargedResident(estate);
  const app = await openApp(estate.manager, "/billing");
  await pressButton(app, /Ada Okafor/);
  await pressButton(app, /Estate dues/);
  await pressButton(app, "Record payment");
  await pressSheetButton(app, "Mark as paid");
  await pressButton(app, /Cash GP-/);

  await pressButton(app, "Reverse");
  await fillField(app, "Note for the household", "Wrong unit");
  await pressSheetButton(app, "Reverse");
  await expect(findText(app, "Payment reversed")).toBeVisible();
  await pressButton(app, "Back");

  await expect(findText(app, "Unpaid")).toBeVisible();
});

test("the manager voids a batch with a reason", async ({ estate, openApp }) => {
  const { batchId } = await findUnpaidCharge(await addChargedResident(estate));
  const app = await openApp(estate.manager, `/charge-batches/${batchId}`);

  await pressButton(app, "Void 1 unpaid charge");
  await fillField(app, "Reason", "Wrong amount");
  await pressSheetButton(app, "Void 1 unpaid charge");

  await expect(findText(app, "Voided: Wrong amount")).toBeVisible();
});

test("the manager closes the review of a wrong amount", async ({ estate, openApp }) => {
  const { reference } = await startCheckout(await addChargedResident(estate));
  await devApi.post(`/dev/payments/${reference}`, { status: "success", amountMinor: 100 });
  const app = await openApp(estate.manager, "/billing?section=review");

  await pressButton(app, "Close review");
  await fillField(app, "Note for the household", "Kept as credit");
  await pressSheetButton(app, "Close review");

  await expect(findText(app, "Nothing to confirm")).toBeVisible();
});

test("the shared export keeps its byte order mark", async ({ estate, openApp }) => {
  await addChargedResident(estate);
  const app = await openApp(estate.manager, "/billing");
  await pressButton(app, "Export");
  const download = app.waitForEvent("download");

  await pressSheetButton(app, "Charges");

  expect(await readFile(await (await download).path(), "utf8")).toMatch(/^\uFEFFUnit,.*\r\nB12,/);
});
