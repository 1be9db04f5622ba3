import { screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import type { NotificationResponse } from "@/lib/api/types";
import { buildPage, NOW } from "@/testing/factories";
import { receiveEvent } from "@/testing/fake-socket";
import { mockResponse } from "@/testing/mock-server";
import { renderRoute } from "@/testing/render-route";

const NOTIFICATION: NotificationResponse = {
  id: "notification-1",
  category: "visitors",
  title: "Chidi Eze has arrived",
  body: "Let in at 14:05",
  link: "/invites/invite-1",
  createdAt: NOW,
  readAt: null,
};

beforeEach(() => {
  mockResponse("get", "/notifications", buildPage([NOTIFICATION]));
  mockResponse("get", "/notifications/summary", { unreadCount: 1 });
});

test("the bell's count follows new notifications", async () => {
  await renderRoute("/visitors", { role: "resident" });
  await screen.findByLabelText("Notifications, 1 unread");

  mockResponse("get", "/notifications/summary", { unreadCount: 2 });
  receiveEvent("notification.created", {});

  expect(await screen.findByLabelText("Notifications, 2 unread")).toBeOnTheScreen();
});

test("a press marks the notification as read and opens its link", async () => {
  const onRead = mockResponse("post", "/notifications/notification-1/read", null);
  const user = await renderRoute("/notifications", { role: "resident" });

  await user.press(await screen.findByText("Chidi Eze has arrived"));

  expect(await screen.findByRole("heading", { name: "Gate pass" })).toBeOnTheScreen();
  await waitFor(() => expect(onRead).toHaveBeenCalledTimes(1));
});

test.each([
  ["/requests", "Requests"],
  ["/", "Gate"],
])("the link %s returns to the existing tabs", async (link, expectedTitle) => {
  mockResponse("get", "/notifications", buildPage([{ ...NOTIFICATION, link, readAt: NOW }]));
  const user = await renderRoute("/gate", { role: "guard" });
  await user.press(await screen.findByLabelText("Notifications, 1 unread"));

  await user.press(await screen.findByText("Chidi Eze has arrived"));

  expect(await screen.findByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
  expect(router.canDismiss()).toBe(false);
});

test("marks all notifications as read", async () => {
  const onReadAll = mockResponse("post", "/notifications/read", null);
  const user = await renderRoute("/notifications", { role: "resident" });

  await user.press(await screen.findByRole("button", { name: "Mark all as read" }));

  await waitFor(() => expect(onReadAll).toHaveBeenCalledWith({}));
});
