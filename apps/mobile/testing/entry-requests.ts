import type { EntryRequestResponse } from "@/lib/api/types";

import { buildPage, NOW } from "./factories";
import { receiveEvent } from "./fake-socket";
import { mockResponse } from "./mock-server";

export const APPROVAL = {
  status: "approved",
  answeredBy: "user-2",
  answeredByName: "Obi Okafor",
  resolvedAt: NOW,
} satisfies Partial<EntryRequestResponse>;

export function buildEntryRequest(
  fields: Partial<EntryRequestResponse> = {},
  ageSeconds = 0,
): EntryRequestResponse {
  const getInstant = (offsetSeconds: number) =>
    new Date(Date.parse(NOW) + (offsetSeconds - ageSeconds) * 1000).toISOString();
  return {
    id: "request-1",
    unitId: "unit-1",
    unitLabel: "B12",
    guardId: "guard-1",
    guardName: "Musa Ibrahim",
    visitorName: "Sani Bello",
    visitorKind: "delivery",
    plate: null,
    note: null,
    photoId: null,
    photoUrl: null,
    status: "pending",
    answeredBy: null,
    answeredByName: null,
    leaveAtGate: false,
    createdAt: getInstant(0),
    expiresAt: getInstant(300),
    remindedAt: null,
    resolvedAt: null,
    callableFrom: getInstant(45),
    callableUntil: getInstant(900),
    ...fields,
  };
}

export function mockEntryRequests(...requests: EntryRequestResponse[]): void {
  mockResponse("get", "/entry-requests", buildPage(requests));
  mockResponse("get", "/entry-requests/recent", { items: requests });
  for (const request of requests) mockResponse("get", `/entry-requests/${request.id}`, request);
}

/** Changes the server's requests, and tells the app through its socket. */
export function publishEntryRequests(...requests: EntryRequestResponse[]): void {
  mockEntryRequests(...requests);
  receiveEvent("entryRequest.changed", { requestId: "request-1" });
}
