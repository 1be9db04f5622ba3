import type { MaintenanceMessageResponse, MaintenanceRequestResponse } from "@/lib/api/types";

import { NOW } from "./factories";

export function buildMaintenanceRequest(
  fields: Partial<MaintenanceRequestResponse> = {},
): MaintenanceRequestResponse {
  return {
    id: "request-1",
    unitId: "unit-1",
    unitLabel: "B12",
    category: "plumbing",
    description: "Kitchen sink leak",
    photoIds: [],
    photoUrls: [],
    status: "assigned",
    allowedActions: [],
    reporterId: "user-1",
    reporterName: "Ada Okafor",
    reporterPhone: "+2348035550142",
    workerId: "worker-1",
    workerName: "Tunde Bakare",
    workerPhone: "+2348035550120",
    workerTrade: "plumbing",
    createdAt: NOW,
    updatedAt: NOW,
    ...fields,
  };
}

export function buildMaintenanceMessage(
  fields: Partial<MaintenanceMessageResponse> = {},
): MaintenanceMessageResponse {
  return {
    id: "message-1",
    requestId: "request-1",
    authorId: "worker-1",
    authorName: "Tunde Bakare",
    body: "At the gate now.",
    action: null,
    workerName: null,
    createdAt: NOW,
    ...fields,
  };
}
