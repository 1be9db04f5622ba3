import { act, screen, waitFor } from "@testing-library/react-native";

import {
  APPROVAL,
  buildEntryRequest,
  mockEntryRequests,
  publishEntryRequests,
} from "@/testing/entry-requests";
import { receiveEvent } from "@/testing/fake-socket";
import { mockNetworkError, mockResponse } from "@/testing/mock-server";
import { renderRoute } from "@/testing/render-route";

import { OUTCOME_CARD_DURATION_MS } from "./outcome-overlay";

const GUARD = { id: "guard-1", role: "guard" } as const;
const CANCEL_PATH = "/entry-requests/request-1/cancel";

beforeEach(() => {
  mockResponse("post", "/notifications/read", null);
});

test("shows the answer on the Gate screen", async () => {
  mockEntryRequests(buildEntryRequest());
  await renderRoute("/gate", GUARD);

  publishEntryRequests(buildEntryRequest(APPROVAL));

  expect(await screen.findByText("Sani Bello · B12 · by Obi, just now")).toBeOnTheScreen();
});

test("removes the answer from the Gate screen when it is dismissed", async () => {
  mockEntryRequests(buildEntryRequest(APPROVAL));
  const user = await renderRoute("/gate", GUARD);

  await user.press(await screen.findByRole("button", { name: "Dismiss the answer" }));

  expect(screen.queryByText("Approved")).not.toBeOnTheScreen();
});

test("removes the answer from the Gate screen after 15 seconds", async () => {
  mockEntryRequests(buildEntryRequest(APPROVAL));
  await renderRoute("/gate", GUARD);
  await screen.findByText("Approved");

  await act(() => jest.advanceTimersByTimeAsync(OUTCOME_CARD_DURATION_MS));

  expect(screen.queryByText("Approved")).not.toBeOnTheScreen();
});

test.each([
  ["Approved", { status: "approved", leaveAtGate: false }],
  ["Leave at gate", { status: "declined", leaveAtGate: true }],
] as const)("shows %s from the socket event alone", async (expected, answer) => {
  mockEntryRequests(buildEntryRequest());
  const user = await renderRoute("/requests", GUARD);
  await screen.findByText("Delivery · B12");
  await user.press(screen.getByRole("button", { name: "New walk-in" }));
  mockNetworkError("get", "/entry-requests/recent");

  receiveEvent("entryRequest.answered", { requestId: "request-1", ...answer });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("shows the answer without a socket event", async () => {
  mockEntryRequests(buildEntryRequest());
  await renderRoute("/requests", GUARD);
  await screen.findByText("Delivery · B12");

  mockEntryRequests(buildEntryRequest(APPROVAL));
  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(await screen.findByText("Approved")).toBeOnTheScreen();
});

test("acceptance 6: shows No answer when five minutes have passed", async () => {
  mockEntryRequests(buildEntryRequest({}, 280));
  await renderRoute("/requests", GUARD);
  await screen.findByText("Delivery · B12");

  await act(() => jest.advanceTimersByTimeAsync(20_000));

  expect(screen.getByText("No answer")).toBeOnTheScreen();
});

test("acceptance 6: shows No answer on the Gate screen", async () => {
  mockEntryRequests(buildEntryRequest({}, 295));

  await renderRoute("/gate", GUARD);

  expect(await screen.findByText("No answer")).toBeOnTheScreen();
});

test("has no Call button for a new request", async () => {
  mockEntryRequests(buildEntryRequest());
  await renderRoute("/requests", GUARD);

  await screen.findByText("Delivery · B12");

  expect(screen.queryByRole("button", { name: "Call B12" })).not.toBeOnTheScreen();
});

test("lists the household's numbers after 45 seconds", async () => {
  mockEntryRequests(buildEntryRequest({}, 45));
  mockResponse("get", "/entry-requests/request-1/contacts", {
    items: [{ id: "user-1", name: "Ada Okafor", phone: "+2348035550142" }],
  });
  const user = await renderRoute("/requests", GUARD);

  await user.press(await screen.findByRole("button", { name: "Call B12" }));

  expect(await screen.findByRole("button", { name: "Call Ada Okafor" })).toBeOnTheScreen();
});

test("cancels a request after confirmation", async () => {
  mockEntryRequests(buildEntryRequest());
  const onCancel = mockResponse("post", CANCEL_PATH, buildEntryRequest({ status: "cancelled" }));
  const user = await renderRoute("/requests", GUARD);

  await user.press(await screen.findByLabelText("Cancel the request for Sani Bello"));
  await user.press(screen.getByRole("button", { name: "Cancel request" }));

  await waitFor(() => expect(onCancel).toHaveBeenCalledTimes(1));
});

test("cancels a pending request when the guard turns to a manual entry", async () => {
  mockEntryRequests(buildEntryRequest());
  const onCancel = mockResponse("post", CANCEL_PATH, buildEntryRequest({ status: "cancelled" }));
  const user = await renderRoute("/requests", GUARD);

  await user.press(await screen.findByText("Sani Bello"));
  await user.press(screen.getByRole("button", { name: "Record a manual entry" }));

  await waitFor(() => expect(onCancel).toHaveBeenCalledTimes(1));
});
