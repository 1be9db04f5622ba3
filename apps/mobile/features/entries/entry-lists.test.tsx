import { screen } from "@testing-library/react-native";

import { buildPage } from "@/testing/factories";
import { renderOfflineGate } from "@/testing/gate";
import { buildEntry } from "@/testing/gate-factories";
import { mockResponse } from "@/testing/mock-server";
import { renderRoute } from "@/testing/render-route";

const OLD_ENTRY = buildEntry({ inAt: "2027-01-07T09:00:00Z" });

test("the log shows an old entry without an exit as not recorded, not as inside", async () => {
  mockResponse("get", "/entries", buildPage([OLD_ENTRY]));

  await renderRoute("/visitors?section=log", { role: "resident" });

  expect(await screen.findByText("Exit not recorded")).toBeOnTheScreen();
  expect(screen.queryByText("Inside")).toBeNull();
});

test("a log row names the guard who synced another guard's entry", async () => {
  const entry = buildEntry({ uploaderId: "guard-2", uploaderName: "Peter Audu" });
  mockResponse("get", "/entries", buildPage([entry]));

  await renderRoute("/visitors?section=log", { role: "resident" });

  expect(await screen.findByText("Synced by Peter")).toBeOnTheScreen();
});

test("a log row opens the invite form with its visitor", async () => {
  mockResponse("get", "/entries", buildPage([OLD_ENTRY]));
  const user = await renderRoute("/visitors?section=log", { role: "resident" });

  await user.press(await screen.findByLabelText("Invite Sani Bello again"));

  expect(await screen.findByLabelText("Guest's name")).toHaveDisplayValue("Sani Bello");
});

test("the on-premises list groups entries that are over 24 hours old", async () => {
  mockResponse("get", "/entries/on-premises", buildPage([OLD_ENTRY]));

  await renderRoute("/on-premises", { role: "guard" });

  expect(await screen.findByText("Exit not recorded")).toBeOnTheScreen();
});

test("an exit that is recorded offline removes a cached visitor from the list", async () => {
  const user = await renderOfflineGate({ entries: [buildEntry()] });
  await user.press(screen.getByText("On premises"));

  await user.press(await screen.findByLabelText("Record exit for Sani Bello"));

  expect(await screen.findByText("No visitors inside")).toBeOnTheScreen();
});
