import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import type {
  CreateInviteRequest,
  HouseholdStaffResponse,
  InviteResponse,
  RegisterHouseholdStaffRequest,
} from "@/lib/api/types";

import { fillField, findText, pressButton } from "./actions";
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

/** By default the registration admits at any hour of any day. */
export async function createApprovedStaff(
  resident: Account,
  manager: Account,
  fields: Partial<RegisterHouseholdStaffRequest> = {},
): Promise<HouseholdStaffResponse> {
  const id = randomUUID();
  await resident.api.post("/household-staff", {
    id,
    name: "Blessing Udo",
    occupation: "nanny",
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    startTime: "00:00",
    endTime: "00:00",
    endDate: getRelativeInstant(30 * 24 * 60).slice(0, 10),
    ...fields,
  });
  await manager.api.post(`/household-staff/${id}/approve`);
  return resident.api.get(`/household-staff/${id}`);
}

export async function waitForGateCache(page: Page): Promise<void> {
  await findText(page, /(saved|Ready) for offline use$/).waitFor();
}

export async function disconnectGate(page: Page): Promise<void> {
  await waitForGateCache(page);
  await page.context().setOffline(true);
  await findText(page, /^Offline · /).waitFor();
}
