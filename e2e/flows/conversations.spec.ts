import { randomUUID } from "node:crypto";

import { fillField, findText, pressButton, pressSheetButton, selectTab } from "../support/actions";
import type { Account } from "../support/api";
import type { TestEstate } from "../support/estate";
import { expect, test } from "../support/fixtures";

async function addListedNeighbour(estate: TestEstate): Promise<Account> {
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
  const neighbourApp = await openApp(await addListedNeighbour(estate), "/settings");
  const app = await openApp(await estate.addResident(), "/community");
  await selectTab(app, "Residents");
  await expect(findText(app, "Kunle Balogun")).toBeVisible();

  await Promise.all([
    neighbourApp.waitForResponse((response) => response.request().method() === "PATCH"),
    neighbourApp.getByRole("switch", { name: "Show me in the directory" }).click(),
  ]);
  await selectTab(app, "Forum");
  await selectTab(app, "Residents");

  await expect(findText(app, "No neighbours listed yet")).toBeVisible();
});

test("a message sent from the directory arrives live as unread", async ({ estate, openApp }) => {
  const neighbourApp = await openApp(await addListedNeighbour(estate), "/conversations");
  await expect(findText(neighbourApp, "No messages yet")).toBeVisible();
  const app = await openApp(await estate.addResident(), "/community");

  await selectTab(app, "Residents");
  await pressButton(app, "Message Kunle Balogun");
  await fillField(app, "Message Kunle", "Your lights are on");
  await pressButton(app, "Send");

  await expect(findText(neighbourApp, "Your lights are on")).toBeVisible();
  await expect(neighbourApp.getByRole("img", { name: "1 unread" })).toBeVisible();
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

test("a blocked neighbour cannot write", async ({ estate, openApp }) => {
  const [resident, neighbour] = [await estate.addResident(), await addListedNeighbour(estate)];
  await sendMessage(resident, neighbour, "Move your car");
  const neighbourApp = await openApp(neighbour, getConversationPath(resident));

  await pressButton(neighbourApp, "Block Ada Okafor");
  await pressSheetButton(neighbourApp, "Block");
  await expect(findText(neighbourApp, "You blocked Ada.")).toBeVisible();

  const app = await openApp(resident, getConversationPath(neighbour));
  await expect(findText(app, "You can't message this person right now.")).toBeVisible();
});

test("a resident unblocks a neighbour in Settings", async ({ estate, openApp }) => {
  const [resident, neighbour] = [await estate.addResident(), await addListedNeighbour(estate)];
  await resident.api.sendRequest("PUT", `/blocks/${neighbour.user.id}`);
  const app = await openApp(resident, "/settings");

  await pressButton(app, "Blocked people");
  await pressButton(app, "Unblock Kunle Balogun");

  await expect(findText(app, "Nobody is blocked")).toBeVisible();
});

test("a reported message reaches the moderation queue", async ({ estate, openApp }) => {
  const [resident, neighbour] = [await estate.addResident(), await addListedNeighbour(estate)];
  await sendMessage(resident, neighbour, "Buy my generator");
  const neighbourApp = await openApp(neighbour, getConversationPath(resident));

  await pressButton(neighbourApp, /^Options for/);
  await fillField(neighbourApp, "Reason", "Advertising");
  await pressSheetButton(neighbourApp, "Send report");
  await findText(neighbourApp, "Report sent. Thank you.").waitFor();

  const managerApp = await openApp(estate.manager, "/moderation");
  await expect(findText(managerApp, "Buy my generator")).toBeVisible();
});
