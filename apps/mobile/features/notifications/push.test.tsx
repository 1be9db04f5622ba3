import { focusManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";

import type { DeviceServices, PushResponse } from "@/lib/device-services";
import { endSession } from "@/stores/session-store";
import { createFakeDeviceServices } from "@/testing/device-services";
import { APPROVAL, buildEntryRequest } from "@/testing/entry-requests";
import { mockResponse } from "@/testing/mock-server";
import { renderRoute } from "@/testing/render-route";

const PUSH_DATA = {
  notificationId: "notification-1",
  userId: "user-1",
  sourceId: "request-1",
  link: "/entry-requests/request-1",
};
const DENIED_MESSAGE = /gate requests will appear only in the app/;

let deviceServices: DeviceServices;

beforeEach(() => {
  deviceServices = createFakeDeviceServices();
  mockResponse("post", "/notifications/notification-1/read", null);
});

function startFromPush(response: PushResponse) {
  jest
    .mocked(deviceServices.pushService.subscribeToResponses)
    .mockImplementationOnce((onResponse) => {
      onResponse(response);
      return jest.fn();
    });
  return renderRoute("/", { role: "resident" }, deviceServices);
}

test.each(["verified", "pending"] as const)("registers a %s user's token", async (status) => {
  const onRegister = mockResponse("put", "/auth/push-token", null);
  jest.mocked(deviceServices.pushService.getToken).mockResolvedValue("ios:token");

  await renderRoute("/", { status }, deviceServices);

  await waitFor(() => expect(onRegister).toHaveBeenCalledWith({ token: "ios:token" }));
});

test("unregisters the device at sign-out", async () => {
  await renderRoute("/", { role: "resident" }, deviceServices);

  await act(() => endSession(deviceServices.tokenStorage));

  expect(deviceServices.pushService.unregisterDevice).toHaveBeenCalledTimes(1);
});

test("shows a banner when permission is denied", async () => {
  jest.mocked(deviceServices.pushService.requestPermission).mockResolvedValue(false);

  await renderRoute("/notifications", { role: "resident" }, deviceServices);

  expect(await screen.findByText(DENIED_MESSAGE)).toBeOnTheScreen();
});

test("removes the banner when the user returns with permission granted", async () => {
  const { requestPermission, hasPermission } = jest.mocked(deviceServices.pushService);
  requestPermission.mockResolvedValue(false);
  hasPermission.mockResolvedValue(false);
  await renderRoute("/notifications", { role: "resident" }, deviceServices);
  await screen.findByText(DENIED_MESSAGE);

  act(() => focusManager.setFocused(false));
  hasPermission.mockResolvedValue(true);
  act(() => focusManager.setFocused(true));

  await waitFor(() => expect(screen.queryByText(DENIED_MESSAGE)).not.toBeOnTheScreen());
});

test("opens the link of the push that started the app, above Home", async () => {
  const user = await startFromPush({ action: "open", data: PUSH_DATA });
  await screen.findByRole("heading", { name: "At the gate" });

  await user.press(screen.getByRole("button", { name: "Close" }));

  expect(await screen.findByText("Good afternoon, Ada")).toBeOnTheScreen();
});

test.each([
  ["approve", "approved"],
  ["decline", "declined"],
] as const)("the %s action answers the request", async (action, expected) => {
  const answerPath = "/entry-requests/request-1/answer";
  const onAnswer = mockResponse("post", answerPath, buildEntryRequest(APPROVAL));

  await startFromPush({ action, data: PUSH_DATA });

  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith({ status: expected }));
});

test.each([
  ["another user's push", { ...PUSH_DATA, userId: "user-2" }],
  ["a push without data", null],
])("ignores %s", async (_description, data) => {
  await startFromPush({ action: "open", data });

  await waitFor(() => expect(deviceServices.pushService.subscribeToResponses).toHaveBeenCalled());

  expect(screen.getByText("Good afternoon, Ada")).toBeOnTheScreen();
});
