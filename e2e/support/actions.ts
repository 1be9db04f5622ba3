import type { Locator, Page } from "@playwright/test";

import { readSignInCode } from "./api";

/** Covered screens stay in the document, so text is matched only where it is visible. */
export function findText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .and(page.locator(":not([aria-hidden=true] *)"));
}

export async function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  await scope.getByRole("button", { name, exact: true }).click();
}

export async function pressSheetButton(page: Page, name: string | RegExp): Promise<void> {
  await pressButton(page.getByRole("dialog"), name);
}

export async function selectTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name }).click();
}

export async function selectOption(page: Page, name: string): Promise<void> {
  await page.getByRole("radio", { name }).click();
}

export async function fillField(page: Page, name: string, value: string): Promise<void> {
  await page.getByRole("textbox", { name, exact: true }).fill(value);
}

export async function submitSignIn(page: Page, identifier: string): Promise<void> {
  await fillField(page, "Phone number or e-mail", identifier);
  await pressButton(page, "Send code");
  await findText(page, "We sent a code to").waitFor();
  await fillField(page, "6-digit code", await readSignInCode(identifier));
}
