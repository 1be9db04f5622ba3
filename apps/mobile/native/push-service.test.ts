import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { pushService } from "./push-service";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: "default", HIGH: "high" },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn().mockResolvedValue({ type: "ios", data: "a1b2" }),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn().mockResolvedValue({ granted: false }),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const DATA = { link: "/payments" };

function buildResponse(actionIdentifier: string): Notifications.NotificationResponse {
  const request = { identifier: "push-1", content: { data: DATA as Record<string, unknown> } };
  return { actionIdentifier, notification: { request } as Notifications.Notification };
}

test("prefixes the native token with its platform", async () => {
  expect(await pushService.getToken()).toBe("ios:a1b2");
});

test("reports a refused permission", async () => {
  expect(await pushService.requestPermission()).toBe(false);
});

test("registers Approve and Decline as actions that need an unlocked phone", async () => {
  await pushService.requestPermission();

  const options = { opensAppToForeground: true, isAuthenticationRequired: true };
  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith("entryRequests", [
    { identifier: "approve", buttonTitle: "Approve", options },
    { identifier: "decline", buttonTitle: "Decline", options },
  ]);
});

test("creates a high-importance channel for entry requests on Android", async () => {
  const platform = jest.replaceProperty(Platform, "OS", "android");

  await pushService.requestPermission();
  platform.restore();

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith("entryRequests", {
    name: "Gate requests",
    importance: "high",
    enableVibrate: true,
  });
});

test("reports and clears the response that started the app", () => {
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValueOnce(buildResponse("approve"));
  const onResponse = jest.fn();

  pushService.subscribeToResponses(onResponse);

  expect(onResponse).toHaveBeenCalledWith({ action: "approve", data: DATA });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
  ["decline", "decline"],
  ["expo.modules.notifications.actions.DEFAULT", "open"],
])("reports the action %s as %s", (actionIdentifier, expected) => {
  const onResponse = jest.fn();
  pushService.subscribeToResponses(onResponse);
  const listener = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock
    .lastCall?.[0];

  listener?.(buildResponse(actionIdentifier));

  expect(onResponse).toHaveBeenCalledWith({ action: expected, data: DATA });
});

test("unregistering removes the shown pushes and invalidates the token", async () => {
  await pushService.unregisterDevice();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});
