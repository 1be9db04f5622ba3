import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import { NOW } from "@/testing/factories";
import {
  buildQueuedExit,
  buildQueueItem,
  mockSync,
  mockUnansweredPost,
  renderOfflineGate,
  typePasscode,
} from "@/testing/gate";
import { buildEntry } from "@/testing/gate-factories";
import { mockApiError, mockResponse } from "@/testing/mock-server";
import { renderRoute } from "@/testing/render-route";

import { readQueue, writeQueueItem } from "./queue-storage";

test("queues a timed-out entry under the id of its request", async () => {
  const user = await renderOfflineGate();
  const onRecord = mockUnansweredPost("/entries");
  await typePasscode(user);

  await user.press(await screen.findByLabelText("Record entry"));
  await screen.findByText("Entry recorded");

  expect(await readQueue("estate-1")).toMatchObject([{ body: onRecord.mock.calls[0][0] }]);
});

test("tells the guard when the phone cannot store an entry", async () => {
  const user = await renderOfflineGate();
  await typePasscode(user);
  const recordButton = await screen.findByLabelText("Record entry");
  const error = new Error("SQLITE_FULL");
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(error).mockRejectedValueOnce(error);

  await user.press(recordButton);

  expect(await screen.findByText(/This phone couldn't save the entry/)).toBeOnTheScreen();
});

test("syncs the previous guard's entry under that guard's id", async () => {
  await writeQueueItem(buildQueueItem("1"));
  const onSync = mockSync();

  await renderRoute("/gate-queue", { role: "guard" });
  await screen.findByText("Everything is synced");

  expect(onSync.mock.calls).toMatchObject([[{ entries: [{ guardId: "previous-guard" }] }]]);
});

test("keeps the queue when the session has expired", async () => {
  await writeQueueItem(buildQueueItem("1"));
  mockApiError("post", "/gate/sync", 401, "unauthenticated");

  await renderRoute("/gate", { role: "guard" });
  await screen.findByLabelText("Send code");

  expect(await readQueue("estate-1")).toHaveLength(1);
});

test("keeps an item that the response does not acknowledge", async () => {
  await writeQueueItem(buildQueueItem("1"));
  mockResponse("post", "/gate/sync", { results: [] });

  await renderRoute("/gate-queue", { role: "guard" });
  await screen.findByText("Today, 14:05");

  expect(await readQueue("estate-1")).toHaveLength(1);
});

test("one rejected item among 40 stays visible, and the others leave the queue", async () => {
  for (let index = 0; index < 40; index++) await writeQueueItem(buildQueueItem(String(index)));
  mockSync("7");

  await renderRoute("/gate-queue", { role: "guard" });
  await screen.findByText("Not synced");

  expect(screen.getByText("Visitor 7")).toBeOnTheScreen();
  expect(await readQueue("estate-1")).toHaveLength(1);
});

test("a rejected entry is recorded again as a manual one, with its id and time", async () => {
  await writeQueueItem(buildQueueItem("1"));
  mockSync("1");
  const user = await renderRoute("/gate-queue", { role: "guard" });
  await screen.findByText("Today, 14:05");
  await user.press(await screen.findByLabelText("Record again"));
  await user.press(await screen.findByText("Confirmed by phone"));
  const onSync = mockSync();

  await user.press(screen.getByLabelText("Record entry"));
  await screen.findByText("Everything is synced");

  expect(onSync.mock.calls).toMatchObject([
    [{ entries: [{ id: "1", method: "manual", inAt: NOW, unitId: "unit-1" }] }],
  ]);
});

test("the guard can remove a rejected exit whose entry no longer exists", async () => {
  await writeQueueItem(buildQueuedExit("entry-1"));
  const results = [{ kind: "exit", id: "entry-1", status: "rejected" }];
  mockResponse("post", "/gate/sync", { results });
  const user = await renderRoute("/gate-queue", { role: "guard" });

  await user.press(await screen.findByLabelText("Remove"));

  expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
});

test("sends an entry's age by the phone's clock", async () => {
  await writeQueueItem({ ...buildQueueItem("1"), queuedAt: Date.parse("2027-01-09T12:05:00Z") });
  const onSync = mockSync();

  await renderRoute("/gate-queue", { role: "guard" });
  await screen.findByText("Everything is synced");

  expect(onSync.mock.calls[0][0].entries[0].ageSeconds).toBeCloseTo(3600, -2);
});

test("uploads a queue that is longer than one batch", async () => {
  for (let index = 0; index < 120; index++) await writeQueueItem(buildQueueItem(String(index)));
  mockSync();

  await renderRoute("/gate", { role: "guard" });

  await waitFor(async () => expect(await readQueue("estate-1")).toHaveLength(0));
});

test("orders an entry before an exit that has an earlier time", async () => {
  await writeQueueItem(buildQueuedExit("1", "2027-01-09T13:04:58Z"));
  await writeQueueItem(buildQueueItem("1"));

  expect(await readQueue("estate-1")).toMatchObject([{ kind: "entry" }, { kind: "exit" }]);
});

test("queues an exit whose entry is still queued, without a request", async () => {
  await writeQueueItem(buildQueueItem("1"));
  mockResponse("post", "/gate/sync", { results: [] });
  const onExit = mockResponse("post", "/entries/1/exit", buildEntry());
  const user = await renderRoute("/on-premises", { role: "guard" });

  await user.press(await screen.findByLabelText("Record exit for Visitor 1"));
  await screen.findByText("Exit recorded");

  expect(onExit).not.toHaveBeenCalled();
});

test("does not send another estate's items", async () => {
  await writeQueueItem(buildQueueItem("1", "estate-2"));
  const onSync = mockSync();

  await renderRoute("/gate", { role: "guard" });
  await screen.findByText("Online · Ready for offline use");

  expect(onSync).not.toHaveBeenCalled();
});
