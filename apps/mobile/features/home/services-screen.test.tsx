import { screen } from "@testing-library/react-native";

import { buildUser, NOW } from "@/testing/factories";
import { receiveEvent } from "@/testing/fake-socket";
import { mockResponse } from "@/testing/mock-server";
import { renderRoute } from "@/testing/render-route";

test("the rules tile shows the date of newly published rules", async () => {
  await renderRoute("/services", { role: "resident" });
  await screen.findByText("No rules yet");
  mockResponse("get", "/me", buildUser({ estate: { ...buildUser().estate, rulesUpdatedAt: NOW } }));

  receiveEvent("rules.changed", {});

  expect(await screen.findByText("Updated 9 Jan")).toBeOnTheScreen();
});

test("the parcels tile states no count when the counts are unavailable", async () => {
  await renderRoute("/services", { role: "resident" });

  expect(await screen.findByText("Collect a delivery")).toBeOnTheScreen();
});
