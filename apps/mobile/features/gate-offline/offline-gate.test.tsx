import { act, screen, waitFor } from "@testing-library/react-native";

import { buildInvite } from "@/testing/factories";
import { receiveEvent } from "@/testing/fake-socket";
import {
  mockUnansweredPost,
  mockUnreachableServer,
  renderCachedGate,
  renderOfflineGate,
  typePasscode,
} from "@/testing/gate";
import { buildEntry, buildSnapshot } from "@/testing/gate-factories";
import { mockApiError, mockResponse } from "@/testing/mock-server";
import { renderRoute, type TestUser } from "@/testing/render-route";

import { readQueue } from "./queue-storage";

const VALID_CHECK = { result: "valid", invite: buildInvite(), insideSince: null };

async function admitGuest(user: TestUser): Promise<void> {
  await typePasscode(user);
  await user.press(await screen.findByLabelText("Record entry"));
  await screen.findByText("Entry recorded");
}

function restartApp(): Promise<TestUser> {
  screen.unmount();
  return renderRoute("/gate", { role: "guard" });
}

test("the cache answers a check that takes over 2 seconds", async () => {
  const user = await renderCachedGate();
  mockUnansweredPost("/gate/checks");

  await typePasscode(user);

  expect(await screen.findByText("Valid pass", {}, { timeout: 2500 })).toBeOnTheScreen();
});

test("the cache answers a check while the server's database is down", async () => {
  const user = await renderCachedGate();
  mockApiError("post", "/gate/checks", 503, "serviceUnavailable");

  await typePasscode(user);

  expect(await screen.findByText("Valid pass")).toBeOnTheScreen();
});

test("an uncached code cannot be checked, and shows when the cache was updated", async () => {
  await typePasscode(await renderOfflineGate(), "999999");

  expect(await screen.findByText("Can't check this")).toBeOnTheScreen();
  expect(screen.getByText("Today, 14:05")).toBeOnTheScreen();
});

test("a phone whose clock is 3 hours slow rejects an expired invite", async () => {
  jest.setSystemTime(Date.parse("2027-01-09T10:05:00Z"));
  const invite = buildInvite({
    validFrom: "2027-01-09T08:00:00Z",
    validTo: "2027-01-09T13:30:00Z",
  });
  const user = await renderOfflineGate({ invites: [invite] });
  jest.setSystemTime(Date.parse("2027-01-09T11:05:00Z"));

  await typePasscode(user);

  expect(await screen.findByText("Expired")).toBeOnTheScreen();
});

test("an invite that was used offline is already used after a restart", async () => {
  await admitGuest(await renderOfflineGate());

  await typePasscode(await restartApp());

  expect(await screen.findByText("Already used")).toBeOnTheScreen();
});

test("an invite that was used offline is already used after a cache refresh", async () => {
  await admitGuest(await renderOfflineGate());
  const snapshot = buildSnapshot({ invites: [buildInvite()], generatedAt: "2027-01-09T13:06:00Z" });
  const onRefresh = mockResponse("get", "/gate/cache", snapshot);
  const user = await restartApp();
  await waitFor(() => expect(onRefresh).toHaveBeenCalled());

  await typePasscode(user);

  expect(await screen.findByText("Already used")).toBeOnTheScreen();
  expect(screen.getByText("Today, 14:06")).toBeOnTheScreen();
});

test("an unsynced use overrides the server's valid result", async () => {
  const user = await renderOfflineGate();
  await admitGuest(user);
  mockResponse("post", "/gate/checks", VALID_CHECK);

  await typePasscode(user);

  expect(await screen.findByText("Already used")).toBeOnTheScreen();
});

test("an invite that was used online just before an outage is already used", async () => {
  const user = await renderCachedGate();
  mockResponse("post", "/gate/checks", VALID_CHECK);
  mockResponse("post", "/entries", buildEntry());
  await admitGuest(user);
  mockUnreachableServer();

  await typePasscode(user);

  expect(await screen.findByText("Already used")).toBeOnTheScreen();
});

test("Record entry rejects an invite that expired after its offline check", async () => {
  const user = await renderOfflineGate();
  await typePasscode(user);
  const recordButton = await screen.findByLabelText("Record entry");
  jest.setSystemTime(Date.parse("2027-01-09T17:06:00Z"));

  await user.press(recordButton);

  expect(await screen.findByText("Expired")).toBeOnTheScreen();
  expect(await readQueue("estate-1")).toEqual([]);
});

test("Record entry rejects an invite whose cancellation was cached after the check", async () => {
  const user = await renderOfflineGate();
  await typePasscode(user);
  const recordButton = await screen.findByLabelText("Record entry");
  const invites = [buildInvite({ status: "cancelled" })];
  mockResponse(
    "get",
    "/gate/cache",
    buildSnapshot({ invites, generatedAt: "2027-01-09T13:06:00Z" }),
  );
  receiveEvent("invite.changed", {});
  await screen.findByText("Today, 14:06");

  await user.press(recordButton);

  expect(await screen.findByText("Cancelled")).toBeOnTheScreen();
});

test("Record entry queues an uncached invite that the server found valid", async () => {
  const user = await renderOfflineGate({ invites: [] });
  mockResponse("post", "/gate/checks", VALID_CHECK);

  await admitGuest(user);

  expect(await readQueue("estate-1")).toMatchObject([{ body: { inviteId: "invite-1" } }]);
});

test("a result does not show the previous visitor's confirmation", async () => {
  const user = await renderOfflineGate();
  await admitGuest(user);

  await typePasscode(user, "999999");
  await screen.findByText("Can't check this");

  expect(screen.queryByText("Entry recorded")).not.toBeOnTheScreen();
});

test("a multi-entry invite stays valid after an offline entry", async () => {
  const user = await renderOfflineGate({ invites: [buildInvite({ type: "multi" })] });
  await admitGuest(user);

  await typePasscode(user);

  expect(await screen.findByText("Valid pass")).toBeOnTheScreen();
});

test("an entry that the server rejects is not queued", async () => {
  const user = await renderOfflineGate();
  mockApiError("post", "/entries", 409, "inviteAlreadyUsed");
  await typePasscode(user);

  await user.press(await screen.findByLabelText("Record entry"));

  expect(await screen.findByText("Already used")).toBeOnTheScreen();
  expect(await readQueue("estate-1")).toEqual([]);
});

test("five uncached codes lock the keypad", async () => {
  const user = await renderOfflineGate();

  for (let attempt = 0; attempt < 5; attempt++) {
    await typePasscode(user, "999999");
    await user.press(await screen.findByLabelText("Check another pass"));
  }

  expect(screen.getByLabelText("1")).toBeDisabled();
});

test("household staff outside their hours are told the next valid time", async () => {
  const dailyWindows = [{ start: "2027-01-10T07:00:00Z", end: "2027-01-10T16:00:00Z" }];
  const user = await renderOfflineGate({ invites: [buildInvite({ type: "multi", dailyWindows })] });

  await typePasscode(user);

  expect(await screen.findByText("Outside hours")).toBeOnTheScreen();
  expect(screen.getByText("Tomorrow, 08:00")).toBeOnTheScreen();
});

test("refreshes the cache once a minute", async () => {
  await renderCachedGate();
  const invites = [buildInvite({ id: "invite-2", code: "111111" })];
  mockResponse("get", "/gate/cache", buildSnapshot({ isSnapshot: false, invites }));

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(await screen.findByText("Online · 2 passes saved for offline use")).toBeOnTheScreen();
});
