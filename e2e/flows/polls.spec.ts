import { randomUUID } from "node:crypto";

import type { PollResponse } from "@/lib/api/types";

import {
  fillField,
  findText,
  pressButton,
  pressSheetButton,
  selectOption,
} from "../support/actions";
import type { Account } from "../support/api";
import { expect, test } from "../support/fixtures";

const POLL_DURATION_MS = 3_600_000;

function createPoll(manager: Account): Promise<PollResponse> {
  return manager.api.post("/polls", {
    id: randomUUID(),
    title: "Which colour for the gate?",
    options: ["Green", "Blue"],
    choiceType: "single",
    voterType: "household",
    closesAt: new Date(Date.now() + POLL_DURATION_MS),
  });
}

test("the manager posts a poll and sees a resident's vote arrive", async ({ estate, openApp }) => {
  const residentApp = await openApp(await estate.addResident(), "/community");
  const managerApp = await openApp(estate.manager, "/forum");
  await pressButton(managerApp, "New poll");
  await fillField(managerApp, "Question", "Which colour for the gate?");
  await fillField(managerApp, "Option 1", "Green");
  await fillField(managerApp, "Option 2", "Blue");
  await pressButton(managerApp, "Add an option");
  await fillField(managerApp, "Option 3", "Black");
  await pressButton(managerApp, "Post poll");

  await findText(residentApp, "Vote now").click();
  await selectOption(residentApp, "Black");
  await pressButton(residentApp, "Vote");

  await expect(findText(residentApp, "1 vote · Your household's choice")).toBeVisible();
  await expect(findText(managerApp, "1 of 1 household voted")).toBeVisible();
});

test("a second member changes the household's vote", async ({ estate, openApp }) => {
  const resident = await estate.addResident();
  const member = await estate.addUser({
    role: "resident",
    name: "Obi",
    unitId: resident.user.unitId,
  });
  const { topicId, options } = await createPoll(estate.manager);
  await resident.api.sendRequest("PUT", `/polls/${topicId}/vote`, { optionIds: [options[0]?.id] });
  const app = await openApp(member, `/topics/${topicId}`);

  await pressButton(app, "Change vote");
  await selectOption(app, "Blue");
  await pressButton(app, "Vote");

  const resultBar = app.getByRole("progressbar", { name: "Blue" });
  await expect(resultBar).toHaveAttribute("aria-valuenow", "100");
});

test("an early close shows the results to a resident who did not vote", async ({
  estate,
  openApp,
}) => {
  const { topicId } = await createPoll(estate.manager);
  const residentApp = await openApp(await estate.addResident(), `/topics/${topicId}`);
  await findText(residentApp, "Choose one").waitFor();
  const managerApp = await openApp(estate.manager, `/topics/${topicId}`);

  await pressButton(managerApp, "Close poll now");
  await pressSheetButton(managerApp, "Close poll now");

  await expect(findText(residentApp, "Final results")).toBeVisible();
});
