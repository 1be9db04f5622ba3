import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import type { ChargePage, ChargeResponse, PaymentDetailResponse } from "@/lib/api/types";

import type { Account } from "./api";
import { API_URL } from "./environment";
import type { TestEstate } from "./estate";

/** Gives each unit one unpaid charge of 25,000.00. */
export async function chargeAllUnits(estate: TestEstate): Promise<void> {
  await estate.manager.api.post("/charge-batches", {
    id: randomUUID(),
    scope: "allUnits",
    kind: "dues",
    title: "Estate dues",
    amountMinor: 2_500_000,
    dueDate: `${new Date().getFullYear() + 1}-01-31`,
  });
}

export async function addChargedResident(estate: TestEstate): Promise<Account> {
  const resident = await estate.addResident();
  await chargeAllUnits(estate);
  return resident;
}

export async function findUnpaidCharge({ api, user }: Account): Promise<ChargeResponse> {
  const [charge] = (await api.get<ChargePage>("/charges?status=unpaid")).items;
  if (!charge) throw new Error(`userId=${user.id} sees no unpaid charge`);
  return charge;
}

export async function startCheckout(resident: Account): Promise<PaymentDetailResponse> {
  const charge = await findUnpaidCharge(resident);
  return resident.api.post("/payments", { id: randomUUID(), chargeId: charge.id });
}

export async function pressCheckoutButton(page: Page, name: string): Promise<void> {
  await page.frameLocator("iframe").getByRole("button", { name }).click();
}

/** All tests share one server, so only this phone is told that no gateway is configured. */
export async function hidePaymentGateway(page: Page): Promise<void> {
  await page.route(`${API_URL}/capabilities`, async (route) => {
    const response = await route.fetch({ maxRetries: 2 });
    const capabilities = (await response.json()) as object;
    await route.fulfill({ response, json: { ...capabilities, paymentGateway: false } });
  });
}
