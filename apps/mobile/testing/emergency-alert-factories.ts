import type { EmergencyAlertResponse } from "@/lib/api/types";

import { NOW } from "./factories";

export function buildAlert(fields: Partial<EmergencyAlertResponse> = {}): EmergencyAlertResponse {
  return {
    id: "alert-1",
    unitId: "unit-1",
    unitLabel: "B12",
    kind: "medical",
    status: "sent",
    isOpen: true,
    senderId: "user-1",
    senderName: "Ada Okafor",
    senderPhone: "+2348035550142",
    createdAt: NOW,
    resentAt: null,
    responderName: null,
    acknowledgedAt: null,
    resolverName: null,
    resolutionNote: null,
    closedAt: null,
    ...fields,
  };
}

export function buildAcknowledgedAlert(): EmergencyAlertResponse {
  return buildAlert({ status: "acknowledged", responderName: "Musa Ibrahim", acknowledgedAt: NOW });
}
