import { screen, within } from "@testing-library/react-native";

import { buildPage } from "@/testing/factories";
import { mockResponse } from "@/testing/mock-server";
import { renderRoute } from "@/testing/render-route";

test("a worker's Messages tab opens their conversations", async () => {
  mockResponse("get", "/conversations", buildPage([]));
  const user = await renderRoute("/jobs", { role: "worker" });

  await user.press(screen.getByRole("tab", { name: "Messages" }));

  expect(await screen.findByText(/^Write to the estate office here/)).toBeOnTheScreen();
});

test("a worker's Messages tab shows the unread count", async () => {
  mockResponse("get", "/conversations/unread-count", { unreadCount: 3 });

  await renderRoute("/jobs", { role: "worker" });

  const tab = screen.getByRole("tab", { name: "Messages" });
  expect(await within(tab).findByText("3")).toBeOnTheScreen();
});
