import { screen } from "@testing-library/react-native";

import { renderRoute } from "@/testing/render-route";

test("opens the resident form for a manager who has no file", async () => {
  const user = await renderRoute("/roster-imports/new", { role: "manager" });

  await user.press(screen.getByRole("button", { name: "Add one resident instead" }));

  expect(await screen.findByRole("heading", { name: "Add a resident" })).toBeOnTheScreen();
});
