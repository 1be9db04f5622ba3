import type { EntryResponse, GateCacheResponse } from "@/lib/api/types";

import { NOW } from "./factories";

export function buildSnapshot(fields: Partial<GateCacheResponse> = {}): GateCacheResponse {
  return {
    isSnapshot: true,
    generatedAt: NOW,
    invites: [],
    entries: [],
    units: [{ id: "unit-1", label: "B12" }],
    ...fields,
  };
}

export function buildEntry(fields: Partial<EntryResponse> = {}): EntryResponse {
  return {
    id: "entry-1",
    unitId: "unit-1",
    unitLabel: "B12",
    inviteId: null,
    requestId: null,
    visitorName: "Sani Bello",
    visitorKind: "guest",
    plate: null,
    method: "code",
    guardId: "guard-1",
    guardName: "Musa Ibrahim",
    uploaderId: null,
    uploaderName: null,
    inAt: NOW,
    outAt: null,
    reason: null,
    flagReason: null,
    conflictAt: null,
    conflictGuardName: null,
    reviewedAt: null,
    ...fields,
  };
}
