import type { Page } from "@/lib/api/paging";
import type { CurrentUserResponse, InviteResponse } from "@/lib/api/types";

/** Saturday 9 January 2027, 14:05 in Africa/Lagos. */
export const NOW = "2027-01-09T13:05:00Z";

export function buildPage<Item>(items: Item[], nextCursor: string | null = null): Page<Item> {
  return { items, nextCursor };
}

export function buildUser(fields: Partial<CurrentUserResponse> = {}): CurrentUserResponse {
  return {
    id: "user-1",
    estateId: "estate-1",
    role: "resident",
    status: "verified",
    name: "Ada Okafor",
    phone: "+2348035550142",
    email: null,
    signInIdentifiers: ["+2348035550142"],
    unitId: "unit-1",
    unitLabel: "B12",
    requestedUnitLabel: null,
    trade: null,
    directoryVisible: false,
    rejectionReason: null,
    createdAt: NOW,
    estate: {
      id: "estate-1",
      name: "Palm Grove Estate",
      currency: "NGN",
      currencyExponent: 2,
      timezone: "Africa/Lagos",
      country: "NG",
      gatePhone: null,
      officePhone: null,
      rulesUpdatedAt: null,
    },
    ...fields,
  };
}

export function buildInvite(fields: Partial<InviteResponse> = {}): InviteResponse {
  return {
    id: "invite-1",
    unitId: "unit-1",
    unitLabel: "B12",
    hostId: "user-1",
    hostName: "Ada Okafor",
    guestName: "Chidi Eze",
    guestPhone: null,
    plate: null,
    visitorKind: "guest",
    type: "single",
    validFrom: NOW,
    validTo: "2027-01-09T17:05:00Z",
    status: "active",
    usesCount: 0,
    lastUsedAt: null,
    dailyWindows: null,
    code: "004217",
    qrToken: "a".repeat(21),
    smsStatus: "notRequested",
    ...fields,
  };
}
