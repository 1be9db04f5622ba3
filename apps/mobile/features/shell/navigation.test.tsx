import { act, screen } from "@testing-library/react-native";
import { type Href, router } from "expo-router";
import { ScreenStackItem } from "react-native-screens";

import { renderRoute } from "@/testing/render-route";

async function pushRoute(href: Href): Promise<void> {
  await act(async () => router.push(href));
}

/** Returns the animation of the screen on top of the root stack. */
function getRootAnimation(): string {
  const [rootItem] = screen.UNSAFE_getAllByType(ScreenStackItem);
  return rootItem?.parent?.findAllByType(ScreenStackItem, { deep: false }).at(-1)?.props
    .stackAnimation;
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
  ["/topics/new", "slide_from_bottom"],
  ["/household-members", "default"],
])("opens %s from another route group with the %s animation", async (path, expectedAnimation) => {
  await renderRoute("/rules", { role: "resident" });

  await pushRoute(path);

  expect(getRootAnimation()).toBe(expectedAnimation);
});
