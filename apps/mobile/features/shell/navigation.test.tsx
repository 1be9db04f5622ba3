import { act, screen, within } from "@testing-library/react-native";
import { type Href, router } from "expo-router";
import { ScreenStackItem } from "react-native-screens";

import { mockResponse } from "@/testing/mock-server";
import { renderRoute } from "@/testing/render-route";

async function pushRoute(href: Href): Promise<void> {
  await act(async () => router.push(href));
}

function getGroupAnimation(groupName: string): string | undefined {
  const stackItems = screen.UNSAFE_getAllByType(ScreenStackItem);
  return stackItems.find(({ props }) => props.screenId.startsWith(groupName))?.props.stackAnimation;
}

test.each(["/announcements/new", "/polls/new"])(
  "returns to the forum from a topic that replaced %s",
  async (formPath) => {
    const user = await renderRoute("/forum", { role: "manager" });
    await pushRoute(formPath);
    await act(async () => router.replace("/topics/topic-1"));

    await user.press(await screen.findByRole("button", { name: "Back" }));

    expect(await screen.findByRole("button", { name: "Announce" })).toBeOnTheScreen();
  },
);

test.each([
  ["/topics/new", "(shared)", "slide_from_bottom"],
  ["/household-members", "(resident)", "default"],
])("opens %s in %s with the %s animation", async (path, groupName, expectedAnimation) => {
  await renderRoute("/rules", { role: "resident" });

  await pushRoute(path);

  expect(getGroupAnimation(groupName)).toBe(expectedAnimation);
});

test.each(["/announcements/new", "/polls/new", "/amenities/new", "/amenities/amenity-1/edit"])(
  "redirects a resident from the manager's %s to Home",
  async (formPath) => {
    await renderRoute(formPath, { role: "resident" });

    expect(await screen.findByText("Expecting someone?")).toBeOnTheScreen();
  },
);

test.each([
  ["guard", "/guard-more"],
  ["manager", "/manager-more"],
] as const)("shows a %s's unread messages on the More tab", async (role, path) => {
  mockResponse("get", "/conversations/unread-count", { unreadCount: 3 });

  await renderRoute(path, { role });

  expect(await within(screen.getByRole("tab", { name: "More" })).findByText("3")).toBeOnTheScreen();
});
