import { screen, waitFor } from "@testing-library/react-native";

import type { DirectMessageResponse, SendRestriction } from "@/lib/api/types";
import { buildPage, NOW } from "@/testing/factories";
import { receiveEvent } from "@/testing/fake-socket";
import { mockApiError, mockResponse } from "@/testing/mock-server";
import { renderRoute, type TestUser } from "@/testing/render-route";

const PATH = "/conversations/with/user-2";
const PEER = { id: "user-2", name: "Kunle Balogun", role: "resident", unitLabel: "C4" };

function mockMessage(fields: Partial<DirectMessageResponse> = {}): void {
  const message = {
    id: "message-1",
    authorId: PEER.id,
    body: "Good evening",
    isRemoved: false,
    isUnread: false,
    createdAt: NOW,
  };
  mockResponse("get", `${PATH}/messages`, buildPage([{ ...message, ...fields }]));
}

function mockConversation(sendRestriction: SendRestriction | null): void {
  mockResponse("get", PATH, { peer: PEER, isStarted: true, sendRestriction });
}

async function renderConversation(
  sendRestriction: SendRestriction | null = null,
): Promise<TestUser> {
  mockConversation(sendRestriction);
  mockMessage();
  const user = await renderRoute(PATH, { role: "resident" });
  await screen.findByText("Good evening");
  return user;
}

test("marks a message read when it arrives on the open screen", async () => {
  const onRequest = mockResponse("post", `${PATH}/read`, {});
  await renderConversation();
  mockMessage({ id: "message-2", isUnread: true });

  receiveEvent("conversation.changed", {});

  await waitFor(() => expect(onRequest).toHaveBeenCalledTimes(1));
});

test("shows a placeholder for a removed message", async () => {
  await renderConversation();
  mockMessage({ body: "", isRemoved: true });

  receiveEvent("conversation.changed", {});

  expect(await screen.findByText(/^This message was removed/)).toBeOnTheScreen();
});

test.each<[SendRestriction, string]>([
  ["blockedByCaller", "You blocked Kunle."],
  ["peerUnavailable", "You can't message this person right now."],
  ["guardOffDuty", "Kunle is off duty. You can write again during their next shift."],
])("replaces the composer with a notice for %s", async (sendRestriction, expected) => {
  await renderConversation(sendRestriction);

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Message Kunle")).not.toBeOnTheScreen();
});

test("keeps the draft when a restriction starts after the screen opened", async () => {
  const user = await renderConversation();
  await user.paste(screen.getByLabelText("Message Kunle"), "Are you there?");
  mockApiError("post", `${PATH}/messages`, 409, "recipientUnavailable");
  mockConversation("guardOffDuty");

  await user.press(screen.getByRole("button", { name: "Send" }));
  await screen.findByText(/^Kunle is off duty/);

  expect(screen.getByLabelText("Message Kunle")).toHaveDisplayValue("Are you there?");
});
