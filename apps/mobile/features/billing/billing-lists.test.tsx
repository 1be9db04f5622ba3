import { screen } from "@testing-library/react-native";

import { buildPage } from "@/testing/factories";
import { mockResponse } from "@/testing/mock-server";
import { renderRoute } from "@/testing/render-route";

test("the debtor search reports no debt when it is empty without a search term", async () => {
  mockResponse("get", "/billing/debtors", buildPage([]));

  await renderRoute("/debtors", { role: "manager" });

  expect(await screen.findByText("Nobody owes anything")).toBeOnTheScreen();
});

test("a schedule list with rows opens the form with a monthly recurrence", async () => {
  const schedule = {
    id: "schedule-1",
    title: "Estate dues",
    amountMinor: 2_500_000,
    recurrence: "yearly",
    nextDueDate: "2027-01-31",
    unitLabel: null,
  };
  mockResponse("get", "/charge-schedules", buildPage([schedule]));
  const user = await renderRoute("/charge-schedules", { role: "manager" });
  await screen.findByText("Estate dues");

  await user.press(screen.getByRole("button", { name: "Add a repeating charge" }));

  expect(await screen.findByRole("radio", { name: "Monthly", checked: true })).toBeOnTheScreen();
});
