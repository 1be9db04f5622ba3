import { screen, waitFor } from "@testing-library/react-native";

import { mockSync } from "@/testing/gate";
import { renderRoute } from "@/testing/render-route";

const PREFILLED_URL =
  "/manual-entries/new?visitorKind=taxi&visitorName=Sani&unitId=unit-1&unitLabel=B12&plate=KJA482";

test("syncs the prefilled visitor with the chosen reason", async () => {
  const onSync = mockSync();
  const user = await renderRoute(PREFILLED_URL, { role: "guard" });

  await user.press(screen.getByText("Confirmed by phone"));
  await user.press(screen.getByLabelText("Record entry"));
  await waitFor(() => expect(onSync).toHaveBeenCalled());

  expect(onSync.mock.calls[0][0].entries).toMatchObject([
    {
      method: "manual",
      visitorKind: "taxi",
      visitorName: "Sani",
      unitId: "unit-1",
      plate: "KJA482",
      reason: "Confirmed by phone",
    },
  ]);
});

test("uses the last known time when the phone's clock was reset", async () => {
  const onSync = mockSync();
  const user = await renderRoute(PREFILLED_URL, { role: "guard" });
  await user.press(screen.getByText("Confirmed by phone"));
  jest.setSystemTime(0);

  await user.press(screen.getByLabelText("Record entry"));
  await waitFor(() => expect(onSync).toHaveBeenCalled());

  expect(onSync.mock.calls[0][0].entries[0].inAt).toMatch(/^2027-01-09T13:05/);
});

test("requires a reason", async () => {
  const user = await renderRoute(PREFILLED_URL, { role: "guard" });

  await user.press(screen.getByLabelText("Record entry"));

  expect(await screen.findByText("Choose a reason.")).toBeOnTheScreen();
});

test("requires text when the reason is Other", async () => {
  const user = await renderRoute(PREFILLED_URL, { role: "guard" });

  await user.press(screen.getByText("Other"));
  await user.press(screen.getByLabelText("Record entry"));

  expect(await screen.findByText("Write a few words first.")).toBeOnTheScreen();
});
