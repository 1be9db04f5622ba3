import { randomUUID } from "node:crypto";

import {
  fillField,
  findText,
  pressButton,
  pressSheetButton,
  selectOption,
} from "../support/actions";
import type { Account } from "../support/api";
import type { TestEstate } from "../support/estate";
import { expect, test } from "../support/fixtures";
import { createReply, createTopic } from "../support/forum";

function addReporters(estate: TestEstate): Promise<Account[]> {
  return Promise.all(
    ["A1", "A2", "A3"].map((label) => estate.addResident(`Person ${label}`, label)),
  );
}

test("acceptance 9: three reports hide a reply and put it in the moderation queue", async ({
  estate,
  openApp,
}) => {
  test.slow();
  const reader = await estate.addResident();
  const topic = await createTopic(reader);
  await createReply(await estate.addResident("Kunle Balogun", "C4"), topic.id, "Cheap loans!");
  const readerApp = await openApp(reader, `/topics/${topic.id}`);

  for (const reporter of await addReporters(estate)) {
    await expect(findText(readerApp, "Cheap loans!")).toBeVisible();
    const reporterApp = await openApp(reporter, `/topics/${topic.id}`);
    await pressButton(reporterApp, /^Options for Kunle/);
    await pressSheetButton(reporterApp, "Report");
    await selectOption(reporterApp, "Spam or advertising");
    await pressSheetButton(reporterApp, "Send report");
    await findText(reporterApp, "Report sent. Thank you.").waitFor();
  }

  await expect(findText(readerApp, "Cheap loans!")).toBeHidden();
  const managerApp = await openApp(estate.manager, "/moderation");
  await expect(findText(managerApp, "Cheap loans!")).toBeVisible();
  await expect(findText(managerApp, "3 reports")).toBeVisible();
});

test("a restored topic returns to the resident's open forum", async ({ estate, openApp }) => {
  const author = await estate.addResident();
  const report = { targetType: "topic", targetId: (await createTopic(author)).id, reason: "Spam" };
  for (const reporter of await addReporters(estate))
    await reporter.api.post("/reports", { id: randomUUID(), ...report });
  const residentApp = await openApp(author, "/community");
  await findText(residentApp, "No topics yet").waitFor();
  const managerApp = await openApp(estate.manager, "/moderation");

  await pressButton(managerApp, "Restore");

  await expect(findText(managerApp, "Nothing to review")).toBeVisible();
  await expect(findText(residentApp, "Football on Sunday")).toBeVisible();
});

test("a topic that the manager removes leaves the resident's screen", async ({
  estate,
  openApp,
}) => {
  const author = await estate.addResident();
  const residentApp = await openApp(author, `/topics/${(await createTopic(author)).id}`);
  const managerApp = await openApp(estate.manager, "/forum");

  await pressButton(managerApp, "Options for Football on Sunday");
  await pressSheetButton(managerApp, "Remove from the forum");
  await pressSheetButton(managerApp, "Remove");

  await expect(findText(residentApp, "This topic isn't here")).toBeVisible();
});

test("a resident starts a topic and sees a reply arrive live", async ({ estate, openApp }) => {
  const authorApp = await openApp(await estate.addResident(), "/community");
  const readerApp = await openApp(await estate.addResident("Kunle Balogun", "C4"), "/community");
  await pressButton(authorApp, "Start a topic");
  await fillField(authorApp, "Title", "Lost keys");
  await fillField(authorApp, "Message", "On a blue ring.");
  await pressButton(authorApp, "Post topic");

  await findText(readerApp, "Lost keys").click();
  await fillField(readerApp, "Write a reply", "They're at the gate.");
  await pressButton(readerApp, "Send");

  await expect(findText(authorApp, "They're at the gate.")).toBeVisible();
});

test("an author deletes their topic and returns to the forum", async ({ estate, openApp }) => {
  const author = await estate.addResident();
  await createTopic(author);
  const app = await openApp(author, "/community");
  await findText(app, "Football on Sunday").click();
  await findText(app, "Be the first to reply.").waitFor();

  await pressButton(app, "Options for Football on Sunday");
  await pressSheetButton(app, "Delete");
  await pressSheetButton(app, "Delete for good");

  await expect(findText(app, "No topics yet")).toBeVisible();
});

test("blocking an author hides their topic", async ({ estate, openApp }) => {
  await createTopic(await estate.addResident("Kunle Balogun", "C4"));
  const app = await openApp(await estate.addResident(), "/community");

  await pressButton(app, "Options for Football on Sunday");
  await pressSheetButton(app, "Block Kunle");
  await pressSheetButton(app, "Block");

  await expect(findText(app, "No topics yet")).toBeVisible();
});

test("search ignores accents", async ({ estate, openApp }) => {
  const resident = await estate.addResident();
  await createTopic(resident);
  await createTopic(resident, { title: "Thanks, Ọláṣubọ̀mí" });
  const app = await openApp(resident, "/community");
  await findText(app, "Football on Sunday").waitFor();

  await fillField(app, "Search", "olasubomi");

  await expect(findText(app, "Football on Sunday")).toBeHidden();
  await expect(findText(app, "Thanks, Ọláṣubọ̀mí")).toBeVisible();
});

test("the manager posts an announcement and sees that a household has read it", async ({
  estate,
  openApp,
}) => {
  const residentApp = await openApp(await estate.addResident(), "/community");
  const managerApp = await openApp(estate.manager, "/forum");
  await pressButton(managerApp, "Announce");
  await fillField(managerApp, "Title", "Water off on Saturday");
  await fillField(managerApp, "Message", "Please store water on Friday.");
  await pressButton(managerApp, "Post announcement");
  await findText(managerApp, "Read by 0 of 1 household").waitFor();

  const readResponse = residentApp.waitForResponse(/\/topics\/.*\/read$/);
  await findText(residentApp, "Water off on Saturday").click();
  await readResponse;
  await managerApp.reload();

  await expect(findText(managerApp, "Read by 1 of 1 household")).toBeVisible();
});

test("the manager edits and unpins an announcement", async ({ estate, openApp }) => {
  await createTopic(estate.manager, { title: "Water off", isAnnouncement: true });
  const app = await openApp(estate.manager, "/forum");

  await pressButton(app, "Options for Water off");
  await pressSheetButton(app, "Edit announcement");
  await fillField(app, "Title", "Water is back");
  await pressButton(app, "Save");
  await pressButton(app, "Options for Water is back");
  await pressSheetButton(app, "Unpin");

  await expect(findText(app, "Announcement")).toBeVisible();
  await expect(findText(app, "Pinned")).toBeHidden();
});

test("a new announcement appears on the resident's open Home", async ({ estate, openApp }) => {
  const app = await openApp(await estate.addResident(), "/home");
  await app.waitForLoadState("networkidle");

  await createTopic(estate.manager, { title: "Water off", isAnnouncement: true });

  await expect(findText(app, "Water off")).toBeVisible();
});
