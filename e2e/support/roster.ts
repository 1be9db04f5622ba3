import type { Page } from "@playwright/test";

import { pressButton } from "./actions";

export async function chooseRosterFile(page: Page, lines: string[]): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choose a file");
  await (
    await fileChooser
  ).setFiles({
    name: "residents.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(lines.join("\r\n")),
  });
}
