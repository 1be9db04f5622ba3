import { findText } from "../support/actions";
import { devApi } from "../support/api";
import { createEntryRequest } from "../support/entry-requests";
import { expect, test } from "../support/fixtures";

// Nothing announces the backdating, so the screen waits for a task that runs every 15 seconds.
const TIMEOUT_EVENT_WAIT_MS = 45_000;

test("acceptance 6: a request without an answer times out after 5 minutes", async ({
  estate,
  openApp,
}) => {
  const guard = await estate.addGuard();
  const { id } = await createEntryRequest(guard, await estate.addResident());
  const guardApp = await openApp(guard, "/requests");
  await findText(guardApp, "Sani Bello").waitFor();

  await devApi.post(`/dev/entry-requests/${id}/backdate`, { seconds: 300 });

  await expect(findText(guardApp, "No answer")).toBeVisible({ timeout: TIMEOUT_EVENT_WAIT_MS });
  expect(await guard.api.get(`/entry-requests/${id}`)).toMatchObject({ status: "timedOut" });
});
