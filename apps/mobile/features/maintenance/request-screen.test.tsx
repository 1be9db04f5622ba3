import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import type { MaintenanceRequestResponse, Role } from "@/lib/api/types";
import { buildPage } from "@/testing/factories";
import { receiveEvent } from "@/testing/fake-socket";
import { buildMaintenanceRequest } from "@/testing/maintenance-factories";
import { mockApiError, mockNetworkError, mockResponse } from "@/testing/mock-server";
import { renderRoute, type TestUser } from "@/testing/render-route";

const REQUEST_PATH = "/maintenance-requests/request-1";

async function renderRequest(
  role: Role,
  fields?: Partial<MaintenanceRequestResponse>,
): Promise<TestUser> {
  mockResponse("get", REQUEST_PATH, buildMaintenanceRequest(fields));
  mockResponse("get", `${REQUEST_PATH}/messages`, buildPage([]));
  const user = await renderRoute(REQUEST_PATH, { role });
  await screen.findByText("Kitchen sink leak");
  return user;
}

test("opens an invite that is filled in for the worker", async () => {
  const user = await renderRequest("resident");

  await user.press(screen.getByRole("button", { name: "Create a gate pass for Tunde Bakare" }));

  expect(await screen.findByDisplayValue("Tunde Bakare")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("+2348035550120")).toBeOnTheScreen();
});

test("the worker's call button dials the reporter", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  const user = await renderRequest("worker");

  await user.press(screen.getByRole("button", { name: "Call Ada Okafor" }));

  expect(openUrl).toHaveBeenCalledWith("tel:+2348035550142");
});

test("the status picker offers only the next status", async () => {
  const user = await renderRequest("worker", { allowedActions: ["start", "unassign"] });

  await user.press(screen.getByRole("button", { name: "Update status" }));

  expect(screen.getByRole("radio", { name: /In progress/ })).toBeChecked();
  expect(screen.getByRole("radio", { name: /Resolved/ })).toBeDisabled();
});

test("removes the request from a worker's screen after reassignment", async () => {
  await renderRequest("worker");
  mockApiError("get", REQUEST_PATH, 404, "notFound");

  receiveEvent("maintenanceRequest.changed", { requestId: "request-1", status: "assigned" });

  expect(await screen.findByText("This job is no longer yours")).toBeOnTheScreen();
  expect(screen.queryByText("Kitchen sink leak")).not.toBeOnTheScreen();
});

test("marks the request's notifications as read when one arrives on its screen", async () => {
  const onRead = mockResponse("post", "/notifications/read", null);
  await renderRequest("worker");
  mockResponse("get", "/notifications/summary", { unreadCount: 1 });

  receiveEvent("notification.created", {});

  await waitFor(() => expect(onRead).toHaveBeenCalledWith({ sourceId: "request-1" }));
});

test("one Retry loads the request and its messages", async () => {
  mockNetworkError("get", REQUEST_PATH);
  mockNetworkError("get", `${REQUEST_PATH}/messages`);
  const user = await renderRoute(REQUEST_PATH, { role: "resident" });
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  mockResponse("get", REQUEST_PATH, buildMaintenanceRequest());
  mockResponse("get", `${REQUEST_PATH}/messages`, buildPage([]));

  await user.press(retryButton);

  expect(await screen.findByText(/^No messages yet/)).toBeOnTheScreen();
});
