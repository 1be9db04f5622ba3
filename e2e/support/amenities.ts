import type { Page } from "@playwright/test";

import { fillField, pressButton, pressSheetButton } from "./actions";

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns tomorrow in the test estates' zone, as `YYYY-MM-DD`. */
export function getTomorrow(): string {
  return new Date(Date.now() + DAY_MS).toLocaleDateString("sv", { timeZone: "Africa/Lagos" });
}

export async function submitClosedDate(managerApp: Page, date: string): Promise<void> {
  await pressButton(managerApp, "Close a date");
  await fillField(managerApp, "Picker value", date);
  await pressSheetButton(managerApp, "Done");
  await pressButton(managerApp, "Save");
}
