import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import type { CreateInviteRequest, InviteResponse } from "@/lib/api/types";

import { fillField, pressButton } from "./actions";
import type { Account } from "./api";

export function getRelativeInstant(offsetMinutes: number): string {
  return new Date(Date.now() + offsetMinutes * 60_000).toISOString();
}

export function createInvite(
  resident: Account,
  fields: Partial<CreateInviteRequest> = {},
): Promise<InviteResponse> {
  return resident.api.post("/invites", {
    id: randomUUID(),
    guestName: "Chidi Eze",
    type: "single",
    validFrom: getRelativeInstant(-60),
    validTo: getRelativeInstant(180),
    ...fields,
  });
}

export async function typePasscode(page: Page, code: string): Promise<void> {
  for (const digit of code) await pressButton(page, digit);
}

export async function scanQrCode(page: Page, content: string): Promise<void> {
  await pressButton(page, "Scan a pass");
  await fillField(page, "QR content", content);
  await page.keyboard.press("Enter");
}
