import { randomUUID } from "node:crypto";

import type { CreateEntryRequestBody, EntryRequestResponse } from "@/lib/api/types";

import { type Account, devApi } from "./api";

export function createEntryRequest(
  guard: Account,
  resident: Account,
  fields: Partial<CreateEntryRequestBody> = {},
): Promise<EntryRequestResponse> {
  return guard.api.post("/entry-requests", {
    id: randomUUID(),
    unitId: resident.user.unitId,
    visitorName: "Sani Bello",
    visitorKind: "delivery",
    ...fields,
  });
}

export async function backdateEntryRequest(requestId: string, seconds: number): Promise<void> {
  await devApi.post(`/dev/entry-requests/${requestId}/backdate`, { seconds });
}
