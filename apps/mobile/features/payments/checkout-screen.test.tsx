import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildCharge, buildPayment } from "@/testing/billing-factories";
import { buildPage } from "@/testing/factories";
import { receiveEvent } from "@/testing/fake-socket";
import { mockNetworkError, mockResponse } from "@/testing/mock-server";
import { renderRoute, type TestUser } from "@/testing/render-route";

const PAYMENT_PATH = "/payments/payment-1";
const CLOSE_PATH = `${PAYMENT_PATH}/abandon`;
const OPEN_PAYMENT = buildPayment({
  checkoutUrl: "https://pay.example.com",
  returnUrl: "https://gate.example.com/return",
});
const PAID_PAYMENT = buildPayment({ status: "success", receiptNumber: 42 });

async function openCheckout(): Promise<TestUser> {
  mockResponse("get", "/capabilities", { paymentGateway: true });
  mockResponse("get", "/charges", buildPage([buildCharge()]));
  mockResponse("post", "/payments", OPEN_PAYMENT);
  mockResponse("get", PAYMENT_PATH, OPEN_PAYMENT);
  const user = await renderRoute("/payments", { role: "resident" });
  await user.press(await screen.findByRole("button", { name: "Pay Estate dues", busy: false }));
  await screen.findByTestId("checkout");
  return user;
}

function mockOutcome(payment: typeof PAID_PAYMENT): jest.Mock {
  mockResponse("get", PAYMENT_PATH, payment);
  return mockResponse("post", CLOSE_PATH, payment);
}

test("shows the receipt when the checkout returns paid", async () => {
  await openCheckout();
  mockOutcome(PAID_PAYMENT);

  fireEvent(screen.getByTestId("checkout"), "return");

  expect(await screen.findByText("Receipt 000042")).toBeOnTheScreen();
});

test("shows the receipt when a webhook settles the open checkout", async () => {
  await openCheckout();
  mockOutcome(PAID_PAYMENT);

  receiveEvent("billing.changed", {});

  expect(await screen.findByText("Receipt 000042")).toBeOnTheScreen();
});

test("verifies once and returns to the charges when closed without paying", async () => {
  const user = await openCheckout();
  const onClose = mockOutcome(buildPayment({ status: "abandoned" }));

  await user.press(screen.getByRole("button", { name: "Close" }));

  expect(await screen.findByText("Unpaid")).toBeOnTheScreen();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("says not to pay again while the gateway is processing", async () => {
  const user = await openCheckout();
  mockOutcome(buildPayment({ isConfirming: true }));

  await user.press(screen.getByRole("button", { name: "Close" }));

  expect(await screen.findByText(/no need to pay again/)).toBeOnTheScreen();
});

test("can be left when the server is unreachable", async () => {
  const user = await openCheckout();
  mockNetworkError("post", CLOSE_PATH);
  await user.press(screen.getByRole("button", { name: "Close" }));
  await screen.findByText(/your receipt will follow/);

  await user.press(screen.getByRole("button", { name: "Close" }));

  expect(await screen.findByRole("heading", { name: "Payments" })).toBeOnTheScreen();
});

test("stays open while the resident switches to a banking app and back", async () => {
  await openCheckout();
  const onRefetch = mockResponse("get", PAYMENT_PATH, OPEN_PAYMENT);

  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
  await waitFor(() => expect(onRefetch).toHaveBeenCalled());

  expect(screen.getByTestId("checkout")).toBeOnTheScreen();
});
