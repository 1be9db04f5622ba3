import { screen } from "@testing-library/react-native";

import type { HomeResponse } from "@/lib/api/types";
import { receiveEvent } from "@/testing/fake-socket";
import { mockResponse } from "@/testing/mock-server";
import { renderRoute } from "@/testing/render-route";

const EMPTY_HOME: HomeResponse = {
  balance: {
    outstandingAmountMinor: 0,
    outstandingCount: 0,
    overdueAmountMinor: 0,
    overdueCount: 0,
    paidAmountMinor: 0,
    pendingCount: 0,
  },
  heldParcelCount: 0,
  latestAnnouncement: null,
  maintenanceRequests: [],
  nextInvites: [],
  onDutyGuardNames: [],
  openAlertCount: 0,
  pendingEntryRequests: [],
};

test("shows a guard who starts a shift while Home is open", async () => {
  mockResponse("get", "/home", EMPTY_HOME);
  await renderRoute("/home", { role: "resident" });
  await screen.findByText("No guard has started a shift");
  mockResponse("get", "/home", { ...EMPTY_HOME, onDutyGuardNames: ["Musa Ibrahim"] });

  receiveEvent("shift.changed", {});

  expect(await screen.findByText("Musa Ibrahim")).toBeOnTheScreen();
});
