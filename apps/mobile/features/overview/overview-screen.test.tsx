import { screen } from "@testing-library/react-native";

import type { OverviewResponse } from "@/lib/api/types";
import { mockResponse } from "@/testing/mock-server";
import { renderRoute } from "@/testing/render-route";

function mockOverview(fields: Partial<OverviewResponse>): void {
  mockResponse("get", "/overview", {
    onPremisesCount: 0,
    maintenanceRequestCount: 0,
    dailyVisitors: [],
    monthlyCollections: [],
    queues: { openAlertCount: 1 },
    setup: null,
    ...fields,
  });
}

test("lists an open emergency alert above the setup checklist", async () => {
  mockOverview({
    setup: {
      hasResidents: true,
      hasGuard: true,
      hasRules: false,
      hasContactNumbers: false,
      hasCharges: false,
    },
  });

  await renderRoute("/overview", { role: "manager" });

  const [firstText] = await screen.findAllByText(/1 emergency alert|Set up your estate/);
  expect(firstText).toHaveTextContent("1 emergency alert");
});

test("scales the collection bars by percentage, not by amount", async () => {
  const counts = { billedCount: 2, collectedCount: 1 };
  mockOverview({
    monthlyCollections: [
      { ...counts, month: "2026-12-01", billedAmountMinor: 100, collectedAmountMinor: 100 },
      { ...counts, month: "2027-01-01", billedAmountMinor: 400, collectedAmountMinor: 200 },
    ],
  });

  await renderRoute("/overview", { role: "manager" });

  expect(await screen.findByTestId("bar-Jan")).toHaveStyle({ height: 32 });
});
