import { onlineManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import type { EmergencyAlertResponse } from "@/lib/api/types";
import { buildAlert } from "@/testing/emergency-alert-factories";
import { buildPage } from "@/testing/factories";
import { fakeSocket, receiveEvent } from "@/testing/fake-socket";
import { mockApiError, mockResponse } from "@/testing/mock-server";
import { renderRoute, type TestUser } from "@/testing/render-route";

import { ALERT_POLL_INTERVAL_MS } from "./queries";

const HEADLINE = "Medical emergency";

function mockAlerts(alerts: EmergencyAlertResponse[]): jest.Mock {
  return mockResponse("get", "/emergency-alerts", buildPage(alerts));
}

async function renderGate(alerts: EmergencyAlertResponse[]): Promise<TestUser> {
  const onList = mockAlerts(alerts);
  const user = await renderRoute("/gate", { role: "guard" });
  await waitFor(() => expect(onList).toHaveBeenCalled());
  return user;
}

async function hideAfterFailedAcknowledgement(): Promise<void> {
  mockApiError("post", "/emergency-alerts/alert-1/acknowledge", 500, "internalError");
  const user = await renderGate([buildAlert()]);
  await user.press(await screen.findByRole("button", { name: "Acknowledge" }));
  await user.press(await screen.findByRole("button", { name: /^Hide/ }));
}

afterEach(() => act(() => onlineManager.setOnline(true)));

test.each(["guard", "manager"] as const)("covers a shared screen of a %s", async (role) => {
  mockAlerts([buildAlert()]);

  await renderRoute("/settings", { role });

  expect(await screen.findByText(HEADLINE)).toBeOnTheScreen();
});

test("appears after a reconnection", async () => {
  await renderGate([]);
  mockAlerts([buildAlert()]);

  act(() => void fakeSocket.emit("connect"));

  expect(await screen.findByText(HEADLINE)).toBeOnTheScreen();
});

test("appears by polling when the event is lost", async () => {
  await renderGate([]);
  mockAlerts([buildAlert()]);

  await act(() => jest.advanceTimersByTimeAsync(ALERT_POLL_INTERVAL_MS));

  expect(await screen.findByText(HEADLINE)).toBeOnTheScreen();
});

test("appears while the phone wrongly reports that it is offline", async () => {
  await renderGate([]);
  act(() => onlineManager.setOnline(false));
  mockAlerts([buildAlert()]);

  receiveEvent("emergencyAlert.changed", { alertId: "alert-1", status: "sent" });

  expect(await screen.findByText(HEADLINE)).toBeOnTheScreen();
});

test("appears while a sheet is open", async () => {
  const user = await renderRoute("/entry-requests/new", { role: "guard" });
  await user.press(screen.getByRole("button", { name: /^Unit:/ }));
  mockAlerts([buildAlert()]);

  receiveEvent("emergencyAlert.changed", { alertId: "alert-1", status: "sent" });

  expect(await screen.findByRole("button", { name: "Acknowledge" })).toBeOnTheScreen();
});

test("closes when another responder acknowledges", async () => {
  await renderGate([buildAlert()]);
  await screen.findByText(HEADLINE);
  mockAlerts([]);

  receiveEvent("emergencyAlert.changed", { alertId: "alert-1", status: "acknowledged" });

  await waitFor(() => expect(screen.queryByText(HEADLINE)).toBeNull());
});

test("shows the oldest of several alerts", async () => {
  await renderGate([buildAlert({ id: "alert-2", kind: "fire" }), buildAlert()]);
  await screen.findByText("1 more alert is waiting");

  expect(screen.getByText(HEADLINE)).toBeOnTheScreen();
});

test("calls the sender", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  const user = await renderGate([buildAlert()]);

  await user.press(await screen.findByRole("button", { name: "Call Ada" }));

  expect(openUrl).toHaveBeenCalledWith("tel:+2348035550142");
});

test("can be hidden when the acknowledgement fails", async () => {
  await hideAfterFailedAcknowledgement();

  expect(screen.queryByText(HEADLINE)).toBeNull();
});

test("shows a hidden alert again after the next response", async () => {
  await hideAfterFailedAcknowledgement();

  await act(() => jest.advanceTimersByTimeAsync(ALERT_POLL_INTERVAL_MS));

  expect(await screen.findByText(HEADLINE)).toBeOnTheScreen();
});
