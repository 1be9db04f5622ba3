import { screen } from "@testing-library/react-native";

import type { ChargeResponse } from "@/lib/api/types";
import { buildCharge, buildPayment } from "@/testing/billing-factories";
import { createFakeDeviceServices } from "@/testing/device-services";
import { buildPage, buildUser } from "@/testing/factories";
import { mockNetworkError, mockResponse } from "@/testing/mock-server";
import { renderRoute } from "@/testing/render-route";

function mockCharge(fields: Partial<ChargeResponse>): void {
  mockResponse("get", "/charges", buildPage([buildCharge(fields)]));
  mockResponse("get", "/charges/charge-1", buildCharge(fields));
}

test.each([
  ["2027-03-31T23:30:00-03:00", "Dues · Due 31 Mar", "Unpaid"],
  ["2027-04-01T00:00:05-03:00", "Dues · Was due 31 Mar", "1 day overdue"],
])("at %s in São Paulo shows %s", async (instant, expectedDueText, expectedStatus) => {
  jest.setSystemTime(new Date(instant));
  mockCharge({ dueDate: "2027-03-31" });
  const estate = { ...buildUser().estate, timezone: "America/Sao_Paulo" };

  await renderRoute("/payments", { estate });

  expect(await screen.findByText(expectedDueText)).toBeOnTheScreen();
  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

test.each([
  [{ payerId: "user-2", payerName: "Obi Okafor" }, "Obi Okafor is paying this now"],
  [{ payerId: "user-1" }, "You started paying this"],
  [{ isConfirming: true }, "Confirming payment"],
  [{ method: "bankTransfer" }, "Waiting for the office to confirm the transfer"],
] as const)(
  "explains a pending payment with %j instead of offering Pay",
  async (fields, expected) => {
    mockCharge({ status: "pending", pendingPayment: buildPayment(fields) });

    await renderRoute("/payments", { role: "resident" });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Pay Estate dues" })).not.toBeOnTheScreen();
  },
);

test("keeps the transfer reference when the report fails", async () => {
  mockCharge({});
  mockNetworkError("post", "/payments/transfers");
  const user = await renderRoute("/transfers/new?chargeId=charge-1", { role: "resident" });
  await user.type(await screen.findByLabelText("Transfer reference"), "FT123");

  await user.press(screen.getByRole("button", { name: "I've sent the money" }));
  await screen.findByText("Couldn't tell the office.");

  expect(screen.getByLabelText("Transfer reference")).toHaveDisplayValue("FT123");
});

test("hides the transfer form's submit button when the charge fails to load", async () => {
  await renderRoute("/transfers/new?chargeId=unknown", { role: "resident" });

  await screen.findByText("Couldn't load this");

  expect(screen.queryByRole("button", { name: "I've sent the money" })).not.toBeOnTheScreen();
});

test("shares the receipt as an image", async () => {
  mockResponse("get", "/payments/payment-1", buildPayment({ status: "success", receiptNumber: 1 }));
  const deviceServices = createFakeDeviceServices();
  const user = await renderRoute("/payments/payment-1", { role: "resident" }, deviceServices);

  await user.press(await screen.findByRole("button", { name: "Share receipt" }));

  expect(deviceServices.sharing.shareViewImage).toHaveBeenCalledTimes(1);
});

test("reports that a payment is still unconfirmed after a manual check", async () => {
  const payment = buildPayment({ isConfirming: true });
  mockResponse("get", "/payments/payment-1", payment);
  mockResponse("post", "/payments/payment-1/verify", payment);
  const user = await renderRoute("/payments/payment-1", { role: "resident" });

  await user.press(await screen.findByRole("button", { name: "Check again" }));

  expect(await screen.findByText("No news from the bank yet.")).toBeOnTheScreen();
});
