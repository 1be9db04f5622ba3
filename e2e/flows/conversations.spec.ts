import { randomUUID } from "node:crypto";

import { fillField, findText, pressButton, pressSheetButton, selectTab } from "../support/actions";
import type { Account } from "../support/api";
import type { TestEstate } from "../support/estate";
import { expect, test } from "../support/fixtures";

async function addListedResident(estate: TestEstate): Promise<Account> {
  const { api } = await estate.addResident("Kunle Balogun", "C4");
  return { api, user: await api.sendRequest("PATCH", "/me", { directoryVisible: true }) };
}

function getConversationPath(peer: Account): string {
  return `/conversations/with/${peer.user.id}`;
}

function sendMessage(author: Account, recipient: Account, body: string): Promise<unknown> {
  return author.api.post(`${getConversationPath(recipient)}/messages`, { id: randomUUID(), body });
}

test("acceptance 11: a resident who hides leaves the directory", async ({ estate, openApp }) => {
  const peerApp = await openApp(await addListedResident(estate), "/settings");
  const app = await openApp(await estate.addResident(), "/community");
  await selectTab(app, "Residents");
  await expect(findText(app, "Kunle Balogun")).toBeVisible();

  await Promise.all([
    peerApp.waitForResponse((response) => response.request().method() === "PATCH"),
    peerApp.getByRole("switch", { name: "Show me in the directory" }).click(),
  ]);
  await selectTab(app, "Forum");
  await selectTab(app, "Residents");

  await expect(findText(app, "No neighbours listed yet")).toBeVisible();
});

test("a message sent from the directory arrives live as unread", async ({ estate, openApp }) => {
  const peerApp = await openApp(await addListedResident(estate), "/conversations");
  await expect(findText(peerApp, "No messages yet")).toBeVisible();
  const app = await openApp(await estate.addResident(), "/community");

  await selectTab(app, "Residents");
  await pressButton(app, "Message Kunle Balogun");
  await fillField(app, "Message Kunle", "Your lights are on");
  await pressButton(app, "Send");

  await expect(findText(peerApp, "Your lights are on")).toBeVisible();
  await expect(peerApp.getByRole("img", { name: "1 unread" })).toBeVisible();
});

test("opening a conversation clears its unread count", async ({ estate, openApp }) => {
  const resident = await estate.addResident();
  await sendMessage(resident, estate.manager, "Can a truck come in?");
  const app = await openApp(estate.manager, "/conversations");

  await pressButton(app, /Ada Okafor.*1 unread/);
  await app.getByRole("button", { name: /^Options for/ }).waitFor();
  await pressButton(app, "Back");

  await expect(app.getByRole("button", { name: /truck come in\?$/ })).toBeVisible();
});

test("the office's answer appears in the open conversation", async ({ estate, openApp }) => {
  const resident = await estate.addResident();
  const app = await openApp(resident, "/conversations");
  await pressButton(app, "New message");
  await pressSheetButton(app, estate.manager.user.name);
  await expect(findText(app, "Say hello")).toBeVisible();

  await sendMessage(estate.manager, resident, "Your letter is ready");

  await expect(findText(app, "Your letter is ready")).toBeVisible();
});

test("a blocked resident cannot write", async ({ estate, openApp }) => {
  const [resident, peer] = [await estate.addResident(), await addListedResident(estate)];
  await sendMessage(resident, peer, "Move your car");
  const peerApp = await openApp(peer, getConversationPath(resident));

  await pressButton(peerApp, "Block Ada Okafor");
  await pressSheetButton(peerApp, "Block");
  await expect(findText(peerApp, "You blocked Ada.")).toBeVisible();

  const app = await openApp(resident, getConversationPath(peer));
  await expect(findText(app, "You can't message this person right now.")).toBeVisible();
});

test("a resident unblocks a peer in Settings", async ({ estate, openApp }) => {
  const [resident, peer] = [await estate.addResident(), await addListedResident(estate)];
  await resident.api.sendRequest("PUT", `/blocks/${peer.user.id}`);
  const app = await openApp(resident, "/settings");

  await pressButton(app, "Blocked people");
  await pressButton(app, "Unblock Kunle Balogun");

  await expect(findText(app, "Nobody is blocked")).toBeVisible();
});

test("the manager removes a message that its recipient reported", async ({ estate, openApp }) => {
  const [resident, peer] = [await estate.addResident(), await addListedResident(estate)];
  await sendMessage(resident, peer, "Buy my generator");
  const peerApp = await openApp(peer, getConversationPath(resident));
  await pressButton(peerApp, /^Options for/);
  await fillField(peerApp, "Reason", "Advertising");
  await pressSheetButton(peerApp, "Send report");
  const managerApp = await openApp(estate.manager, "/moderation");
  await findText(managerApp, "Buy my generator").waitFor();

  await pressButton(managerApp, "Remove");
  await pressSheetButton(managerApp, "Remove");

  await expect(findText(peerApp, /^This message was removed\./)).toBeVisible();
});
