import { screen } from "@testing-library/react-native";

import type { CurrentShiftResponse } from "@/lib/api/types";
import { buildPage, NOW } from "@/testing/factories";
import { mockNetworkError, mockResponse } from "@/testing/mock-server";
import { renderRoute } from "@/testing/render-route";

function mockCurrentShift(expiresAt: string): void {
  mockResponse("get", "/shifts/current", {
    shift: {
      id: "shift-1",
      guardId: "user-1",
      guardName: "Musa Ibrahim",
      createdAt: "2027-01-08T21:05:00Z",
      expiresAt,
      endedAt: null,
    },
  } satisfies CurrentShiftResponse);
}

test.each([
  { expiresAt: "2027-01-09T14:00:00Z", expected: "End shift" },
  { expiresAt: NOW, expected: "Start shift" },
])("offers $expected for a shift that expires at $expiresAt", async ({ expiresAt, expected }) => {
  mockCurrentShift(expiresAt);

  await renderRoute("/shift", { role: "guard" });

  expect(await screen.findByRole("button", { name: expected })).toBeOnTheScreen();
});

test("shows the sync status when the server's counts cannot be loaded", async () => {
  mockCurrentShift("2027-01-09T14:00:00Z");
  mockNetworkError("get", "/shifts/handover");

  await renderRoute("/shift", { role: "guard" });

  expect(await screen.findByText("All entries synced")).toBeOnTheScreen();
});

test("does not show the counts of an earlier visit while the server is unreachable", async () => {
  mockCurrentShift("2027-01-09T14:00:00Z");
  mockResponse("get", "/shifts/handover", { visitorCount: 2, parcelCount: 0, alertCount: 0 });
  const user = await renderRoute("/shift", { role: "guard" });
  await screen.findByText("2 visitors inside");
  await user.press(screen.getByRole("button", { name: "Back" }));
  await user.press(await screen.findByText("More"));
  mockNetworkError("get", "/shifts/handover");

  await user.press(await screen.findByText("My shift"));
  await screen.findByText("All entries synced");

  expect(screen.queryByText("2 visitors inside")).not.toBeOnTheScreen();
});

test("keeps the call button when no guard is on duty", async () => {
  mockResponse("get", "/shifts/active", buildPage([]));

  await renderRoute("/on-duty", { role: "resident" });
  await screen.findByText("No guard has started a shift");

  expect(screen.getByRole("button", { name: "Call gate" })).toBeOnTheScreen();
});
